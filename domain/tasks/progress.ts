import type { CalendarDate } from '../dates';
import type { Task } from './task';

export interface TaskProgress {
  taskCount: number;
  doneCount: number;
  /** Rounded down, so 100 means that every task is done. */
  percentDone: number;
}

export function isTaskOpen(task: Task): boolean {
  return !task.done && !task.hidden;
}

export function isTaskOverdue(task: Task, today: CalendarDate): boolean {
  return isTaskOpen(task) && task.dueDate < today;
}

/** Hidden tasks do not count. */
export function calculateTaskProgress(tasks: Task[]): TaskProgress {
  const visibleTasks = tasks.filter((task) => !task.hidden);
  const taskCount = visibleTasks.length;
  const doneCount = visibleTasks.filter((task) => task.done).length;
  const percentDone = taskCount === 0 ? 0 : Math.floor((doneCount * 100) / taskCount);
  return { taskCount, doneCount, percentDone };
}
