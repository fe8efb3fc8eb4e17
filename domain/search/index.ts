export * from './highlightMatches';
export * from './normalizeSearchText';
export * from './searchTerms';
