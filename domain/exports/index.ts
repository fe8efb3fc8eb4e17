export * from './csvTables';
export * from './html';
export * from './inventory';
export * from './paginateSections';
export * from './paperSizes';
export * from './textLayout';
