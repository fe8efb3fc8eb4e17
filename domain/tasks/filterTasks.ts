import memoize from 'lodash/memoize';
import partition from 'lodash/partition';
import type { CalendarDate } from '../dates';
import { normalizeSearchText } from '../search';
import { isTaskOverdue } from './progress';
import type { Task } from './task';

export type TaskFilter = 'all' | 'open' | 'overdue';

export function matchesTaskFilter(task: Task, filter: TaskFilter, today: CalendarDate): boolean {
  if (filter === 'overdue') return isTaskOverdue(task, today);
  return filter === 'all' || !task.done;
}

const normalizeTaskText = memoize(normalizeSearchText);

/** Returns the tasks whose title, why, tips and notes contain every word of `query`; title matches first. */
export function searchTasks(tasks: Task[], query: string): Task[] {
  const normalizedQuery = normalizeSearchText(query);
  if (normalizedQuery === '') return [];
  const words = normalizedQuery.split(' ');
  const containsWords = (texts: string[]): boolean =>
    words.every((word) => texts.some((text) => normalizeTaskText(text).includes(word)));
  const matches = tasks.filter((task) =>
    containsWords([task.title, task.why, ...task.tips, task.notes]),
  );
  return partition(matches, (task) => containsWords([task.title])).flat();
}
