export * from './itemSummary';
export * from './labelSheets';
