export * from './assistantRequest';
export * from './chatMessage';
