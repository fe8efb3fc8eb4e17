export * from './assistantRequest';
export * from './chatMessage';
export * from './starterQuestions';
export * from './parseAnswer';
