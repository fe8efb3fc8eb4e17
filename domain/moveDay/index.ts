export * from './boxLink';
export * from './boxStatus';
