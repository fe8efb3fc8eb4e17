export * from './formatCount';
export * from './normalizeDigits';
export * from './textSchemas';
