export * from './taskTemplate';
export * from './taskTemplates';
