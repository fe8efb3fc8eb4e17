export * from './change';
export * from './recordMetadata';
export * from './recordTypes';
