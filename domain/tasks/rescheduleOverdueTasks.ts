import type { TaskSchedule } from '../moves';
import type { Task } from './task';

/** Keeps a few overdue tasks from being due after the tasks that depend on them. */
const MIN_TASKS_PER_DAY = 2;

/** Returns how many days, starting today, `rescheduleOverdueTasks` uses. */
export function countRescheduleDays(taskCount: number, daysLeft: number): number {
  return Math.min(daysLeft, Math.ceil(taskCount / MIN_TASKS_PER_DAY));
}

/** Distributes `overdueTasks` evenly and in order from today to, at the latest, the day before the move. */
export function rescheduleOverdueTasks(
  overdueTasks: Task[],
  daysLeft: number,
  scheduledAt: string,
): Record<string, TaskSchedule> {
  if (daysLeft < 1) throw new RangeError(`daysLeft must be at least 1, received ${daysLeft}`);
  const dayCount = countRescheduleDays(overdueTasks.length, daysLeft);
  return Object.fromEntries(
    overdueTasks.map((task, index) => {
      const dayOffset = Math.floor((index * dayCount) / overdueTasks.length) - daysLeft;
      return [task.id, { dayOffset, scheduledAt }];
    }),
  );
}
