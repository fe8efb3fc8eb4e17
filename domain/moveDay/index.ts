export * from './boxLink';
export * from './boxLookup';
export * from './boxStatus';
export * from './formatNumberRanges';
export * from './scanDeduplicator';
export * from './scanOutcome';
export * from './typedBoxNumber';
export * from './unloadingReport';
