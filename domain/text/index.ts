export * from './formatCount';
export * from './textSchemas';
