export * from './boxStatus';
