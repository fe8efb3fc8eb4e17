export * from './box';
export * from './boxDetails';
export * from './boxItems';
export * from './boxNumbers';
export * from './boxPhotos';
export * from './boxSchema';
