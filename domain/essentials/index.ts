export * from './essentialItem';
