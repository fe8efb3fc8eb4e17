export * from './normalizeSearchText';
