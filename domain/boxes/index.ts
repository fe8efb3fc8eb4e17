export * from './box';
export * from './boxDetails';
