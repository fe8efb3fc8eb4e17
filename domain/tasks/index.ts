export * from './customTaskSchema';
export * from './filterTasks';
export * from './generateTasks';
export * from './groupTasks';
export * from './progress';
export * from './rescheduleOverdueTasks';
export * from './task';
export * from './weeks';
