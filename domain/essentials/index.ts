export * from './defaultEssentials';
export * from './essentialItem';
export * from './essentialItemSchema';
export * from './generateEssentials';
export * from './packingProgress';
