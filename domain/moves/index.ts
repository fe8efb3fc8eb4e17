export * from './move';
export * from './room';
