export * from './change';
export * from './getChangedFields';
export * from './recordMetadata';
export * from './recordTypes';
