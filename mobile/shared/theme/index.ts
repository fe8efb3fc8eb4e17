export * from './artworkColors';
export * from './colors';
export * from './colorScheme';
export * from './tokens';
