import groupBy from 'lodash/groupBy';
import union from 'lodash/union';
import { isDepositDue, type Cost } from '../costs';
import { addDays, getLocalInstant } from '../dates';
import type { Move } from '../moves';
import { isTaskOpen, type Task } from '../tasks';
import { formatCount } from '../text';

/** iOS keeps at most this many scheduled notifications. */
const MAX_REMINDER_COUNT = 64;
const MAX_LISTED_TITLE_COUNT = 2;
const DEPOSIT_REMINDER_DAY_OFFSET = 30;

interface ReminderContent {
  title: string;
  body: string;
  destination: 'checklist' | 'deposits';
}

export interface Reminder extends ReminderContent {
  triggerAt: Date;
}

function formatTitles(records: { title: string }[]): string {
  const titles = records.slice(0, MAX_LISTED_TITLE_COUNT).map((record) => record.title);
  const otherCount = records.length - titles.length;
  return (otherCount > 0 ? [...titles, `and ${otherCount} more`] : titles).join(' · ');
}

function buildContent(tasks: Task[], deposits: Cost[], isMovingDay: boolean): ReminderContent {
  const depositLine = `Still due back: ${formatTitles(deposits)}`;
  if (tasks.length === 0) {
    return { title: 'Has your deposit come back?', body: depositLine, destination: 'deposits' };
  }
  return {
    title: isMovingDay ? 'It’s moving day' : `${formatCount(tasks.length, 'task')} for today`,
    body: deposits.length > 0 ? `${formatTitles(tasks)}\n${depositLine}` : formatTitles(tasks),
    destination: 'checklist',
  };
}

/** Returns the reminders after `now`, earliest first: one for each day on which something is due. */
export function planReminders(
  { move, tasks, costs }: { move: Move; tasks: Task[]; costs: Cost[] },
  minuteOfDay: number,
  now: Date,
): Reminder[] {
  const openTasks = tasks.filter((task) => task.list === 'moving' && isTaskOpen(task));
  const tasksByDate = groupBy(openTasks, (task) => task.dueDate);
  const depositDate = addDays(move.movingDate, DEPOSIT_REMINDER_DAY_OFFSET);
  const depositsByDate = groupBy(costs.filter(isDepositDue), () => depositDate);

  return union(Object.keys(tasksByDate), Object.keys(depositsByDate))
    .sort()
    .map((date) => ({
      ...buildContent(
        tasksByDate[date] ?? [],
        depositsByDate[date] ?? [],
        date === move.movingDate,
      ),
      triggerAt: getLocalInstant(date, minuteOfDay),
    }))
    .filter((reminder) => reminder.triggerAt > now)
    .slice(0, MAX_REMINDER_COUNT);
}
