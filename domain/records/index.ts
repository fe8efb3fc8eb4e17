export * from './change';
export * from './getChangedFields';
export * from './isValidChange';
export * from './recordMetadata';
export * from './recordTypes';
