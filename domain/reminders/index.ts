export * from './planReminders';
