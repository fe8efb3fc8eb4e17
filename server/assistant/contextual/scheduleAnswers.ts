import {
  addDays,
  countDaysBetween,
  formatCount,
  formatDate,
  type CalendarDate,
} from '@boxturtle/domain';
import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';
import type { MoveContext, ScheduledTask } from './moveContext';

const MAX_LISTED_TASK_COUNT = 5;
const MAX_SECONDARY_TASK_COUNT = 3;
const DAYS_PER_WEEK = 7;

function formatDay(date: CalendarDate): string {
  return formatDate(date, 'weekdayMonthDay');
}

/** Lists at most `maxCount` of `tasks` by due date, keeping critical tasks in preference. */
function formatTaskList(heading: string, tasks: ScheduledTask[], maxCount: number): string {
  if (tasks.length === 0) return '';
  const listedTasks = sortBy(tasks, (task) => !task.isCritical).slice(0, maxCount);
  const lines = sortBy(listedTasks, 'dueDate').map(
    (task, index) => `${index + 1}. ${task.title} (${formatDay(task.dueDate)})`,
  );
  const omittedCount = tasks.length - listedTasks.length;
  const footer = omittedCount > 0 && `Plus ${omittedCount} more on your checklist.`;
  return compact([heading, ...lines, footer]).join('\n');
}

function formatNextTasks({ tasks, today }: MoveContext): string {
  const nextTasks = tasks.filter((task) => task.isOpen && task.dueDate >= today);
  return formatTaskList(
    'Next up:',
    nextTasks.slice(0, MAX_SECONDARY_TASK_COUNT),
    MAX_SECONDARY_TASK_COUNT,
  );
}

function joinParagraphs(...paragraphs: string[]): string {
  return compact(paragraphs).join('\n\n');
}

function describeWeek(context: MoveContext, startDate: CalendarDate): string {
  const endDate = addDays(startDate, DAYS_PER_WEEK - 1);
  const period = `from ${startDate === context.today ? 'today' : formatDay(startDate)} through ${formatDay(endDate)}`;
  const dueTasks = context.tasks.filter(
    (task) => task.isOpen && task.dueDate >= startDate && task.dueDate <= endDate,
  );
  if (dueTasks.length === 0) {
    return joinParagraphs(
      `Nothing is due ${period}, apart from any tasks you added yourself.`,
      formatNextTasks(context),
    );
  }
  return formatTaskList(`Here's what's due ${period}:`, dueTasks, MAX_LISTED_TASK_COUNT);
}

export function describeCountdown({ today, movingDate }: MoveContext): string {
  const daysLeft = countDaysBetween(today, movingDate);
  if (daysLeft === 0) return 'Today is moving day!';
  const duration = formatCount(Math.abs(daysLeft), 'day');
  return daysLeft > 0
    ? `You move in ${duration}, on ${formatDay(movingDate)}.`
    : `You moved ${duration} ago, on ${formatDay(movingDate)}.`;
}

export function describeThisWeek(context: MoveContext): string {
  return joinParagraphs(
    describeWeek(context, context.today),
    formatTaskList('Still open from earlier:', context.overdueTasks, MAX_SECONDARY_TASK_COUNT),
  );
}

export function describeNextWeek(context: MoveContext): string {
  return describeWeek(context, addDays(context.today, DAYS_PER_WEEK));
}

export function describeProgress(context: MoveContext): string {
  const { overdueTasks } = context;
  const status = `You're ${context.percentDone}% done. ${describeCountdown(context)}`;
  if (overdueTasks.length === 0) {
    return joinParagraphs(`You're on track. ${status}`, formatNextTasks(context));
  }
  return joinParagraphs(
    `You have ${formatCount(overdueTasks.length, 'task')} to catch up on. ${status}`,
    formatTaskList('Start here:', overdueTasks, MAX_LISTED_TASK_COUNT),
  );
}

/** Returns undefined when no task is open. */
export function describePriorities({ tasks }: MoveContext): string | undefined {
  const openTasks = tasks.filter((task) => task.isOpen);
  if (openTasks.length === 0) return undefined;
  return formatTaskList('These matter most, so start here:', openTasks, MAX_LISTED_TASK_COUNT);
}

/** Describes the first of `taskKeys` that the move type has; undefined when it has none. */
export function describeDueDate(
  { tasks, today }: MoveContext,
  taskKeys: string[],
): string | undefined {
  const [task] = taskKeys.flatMap((taskKey) => tasks.filter(({ key }) => key === taskKey));
  if (!task) return undefined;
  if (!task.isOpen) {
    return `"${task.title}" is already done or isn't on your checklist, so there's no date to meet. For reference:`;
  }
  if (task.dueDate === today) return `For your move, "${task.title}" is due today.`;
  if (task.dueDate < today) {
    return `For your move, "${task.title}" was due ${formatDay(task.dueDate)}, so do it as soon as you can.`;
  }
  const duration = formatCount(countDaysBetween(today, task.dueDate), 'day');
  return `For your move, "${task.title}" is due ${formatDay(task.dueDate)}, in ${duration}.`;
}
