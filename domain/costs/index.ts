export * from './cost';
export * from './costTotals';
export * from './formatAmount';
