export * from './defaultEssentials';
export * from './essentialItem';
