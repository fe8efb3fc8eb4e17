export * from './highlightMatches';
export * from './normalizeDigits';
export * from './normalizeSearchText';
export * from './searchTerms';
