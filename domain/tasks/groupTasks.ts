import partition from 'lodash/partition';
import uniq from 'lodash/uniq';
import { AFTER_MOVE_WEEK_OFFSET, FIRST_WEEK_OFFSET } from '../templates';
import { isTaskOpen } from './progress';
import type { Task } from './task';
import { getWeekName } from './weeks';

export interface WeekGroup {
  weekOffset: number;
  tasks: Task[];
}

export interface TaskGroups {
  pastWeekTasks: Task[];
  /** The current week and later ones that have tasks. */
  weekGroups: WeekGroup[];
}

/** `tasks` must be in due order. Hidden tasks are left out. */
export function groupTasksByWeek(tasks: Task[], currentWeekOffset: number): TaskGroups {
  const [pastWeekTasks, remainingTasks] = partition(
    tasks.filter((task) => !task.hidden),
    (task) => task.weekOffset > currentWeekOffset,
  );
  const weekGroups = uniq(remainingTasks.map((task) => task.weekOffset)).map((weekOffset) => ({
    weekOffset,
    tasks: remainingTasks.filter((task) => task.weekOffset === weekOffset),
  }));
  return { pastWeekTasks, weekGroups };
}

/** Returns whether `task` has a long lead time and the countdown has not reached its first week. */
export function needsEarlyStart(task: Task, daysLeft: number): boolean {
  const hasLongLeadTime = task.template?.hasLongLeadTime === true;
  return hasLongLeadTime && daysLeft > FIRST_WEEK_OFFSET * 7;
}

/** Returns the message for completing `task` when it is the last open one of its week or list. */
export function getCompletionMessage(listTasks: Task[], task: Task): string | undefined {
  if (task.hidden) return undefined;
  const openTasks = listTasks.filter((other) => other.id !== task.id && isTaskOpen(other));
  if (openTasks.length === 0) return 'That’s everything. Welcome home.';
  const isWeekComplete = openTasks.every((other) => other.weekOffset !== task.weekOffset);
  if (task.list !== 'moving' || !isWeekComplete) return undefined;
  if (task.weekOffset === AFTER_MOVE_WEEK_OFFSET) return 'All settled in. Nice and steady.';
  return `${getWeekName(task.weekOffset)} is done. Nice and steady.`;
}
