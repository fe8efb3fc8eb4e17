import {
  calculateTaskProgress,
  getWeekTitle,
  groupTasksByWeek,
  SETUP_GROUP_LABELS,
  type Task,
} from '@boxturtle/domain';
import partition from 'lodash/partition';
import type { TaskListHeadingProps } from './TaskListHeading';

export type TaskListItem = { key: string } & (
  | { type: 'task'; task: Task }
  | { type: 'heading'; heading: TaskListHeadingProps }
  | { type: 'pastWeeksHeader'; tasks: Task[] }
  | { type: 'hiddenHeader'; taskCount: number }
);

export interface TaskListLayout {
  /** Applies the filter and the search. */
  isListed: (task: Task) => boolean;
  /** The done state that determines a task's position; see `pinTask`. */
  isPinnedDone: (task: Task) => boolean;
  arePastWeeksExpanded: boolean;
  areHiddenTasksExpanded: boolean;
}

export function buildTaskItems(tasks: Task[]): TaskListItem[] {
  return tasks.map((task) => ({ type: 'task', key: task.id, task }));
}

function buildSection(
  title: string,
  tasks: Task[],
  layout: TaskListLayout,
  isCurrent = false,
): TaskListItem[] {
  const listedTasks = tasks.filter(layout.isListed);
  if (listedTasks.length === 0) return [];
  const heading = { title, isCurrent, progress: calculateTaskProgress(tasks) };
  return [{ type: 'heading', key: title, heading }, ...buildTaskItems(listedTasks)];
}

function buildPastWeekItems(tasks: Task[], layout: TaskListLayout): TaskListItem[] {
  if (!tasks.some(layout.isListed)) return [];
  const header: TaskListItem = { type: 'pastWeeksHeader', key: 'pastWeeks', tasks };
  if (!layout.arePastWeeksExpanded) return [header];
  const [doneTasks, openTasks] = partition(tasks, layout.isPinnedDone);
  const [criticalTasks, otherTasks] = partition(openTasks, (task) => task.template?.isCritical);
  return [
    header,
    ...buildSection('Don’t miss', criticalTasks, layout),
    ...buildSection('Still to do', otherTasks, layout),
    ...buildSection('Already done', doneTasks, layout),
  ];
}

function buildHiddenItems(tasks: Task[], layout: TaskListLayout): TaskListItem[] {
  const hiddenTasks = tasks.filter((task) => task.hidden && layout.isListed(task));
  if (hiddenTasks.length === 0) return [];
  return [
    { type: 'hiddenHeader', key: 'hidden', taskCount: hiddenTasks.length },
    ...(layout.areHiddenTasksExpanded ? buildTaskItems(hiddenTasks) : []),
  ];
}

export function buildChecklistItems(
  tasks: Task[],
  currentWeekOffset: number,
  layout: TaskListLayout,
): TaskListItem[] {
  const { pastWeekTasks, weekGroups } = groupTasksByWeek(tasks, currentWeekOffset);
  return [
    ...buildPastWeekItems(pastWeekTasks, layout),
    ...weekGroups.flatMap((group) => {
      const isCurrent = group.weekOffset === currentWeekOffset;
      return buildSection(getWeekTitle(group.weekOffset), group.tasks, layout, isCurrent);
    }),
    ...buildHiddenItems(tasks, layout),
  ];
}

export function buildNewHomeItems(tasks: Task[], layout: TaskListLayout): TaskListItem[] {
  const getGroupTasks = (setupGroup: string | undefined): Task[] =>
    tasks.filter((task) => !task.hidden && task.template?.setupGroup === setupGroup);
  return [
    ...buildSection('Your own tasks', getGroupTasks(undefined), layout),
    ...Object.entries(SETUP_GROUP_LABELS).flatMap(([setupGroup, label]) =>
      buildSection(label, getGroupTasks(setupGroup), layout),
    ),
    ...buildHiddenItems(tasks, layout),
  ];
}
