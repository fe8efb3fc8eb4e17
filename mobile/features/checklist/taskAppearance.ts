import {
  formatDate,
  formatRelativeDate,
  getLocalDate,
  getRelativeDayName,
  getWeekOffset,
  isTaskOpen,
  isTaskOverdue,
  needsEarlyStart,
  type CalendarDate,
  type Task,
  type TaskCategory,
} from '@boxturtle/domain';
import type { ColorName } from '../../shared/theme';
import type { IconTileProps } from '../../shared/ui';

const CATEGORY_TILES: Record<TaskCategory, IconTileProps> = {
  planning: { icon: 'calendar', tint: 'violet' },
  money: { icon: 'credit-card', tint: 'olive' },
  movers: { icon: 'truck', tint: 'green' },
  housing: { icon: 'home', tint: 'blue' },
  decluttering: { icon: 'gift', tint: 'pink' },
  packing: { icon: 'package', tint: 'orange' },
  address: { icon: 'mail', tint: 'violet' },
  paperwork: { icon: 'file-text', tint: 'blue' },
  utilities: { icon: 'zap', tint: 'teal' },
  health: { icon: 'activity', tint: 'pink' },
  family: { icon: 'users', tint: 'pink' },
  pets: { icon: 'heart', tint: 'orange' },
  school: { icon: 'book-open', tint: 'violet' },
  travel: { icon: 'navigation', tint: 'teal' },
  cleaning: { icon: 'tool', tint: 'olive' },
  safety: { icon: 'shield', tint: 'blue' },
  settling: { icon: 'sun', tint: 'green' },
};

const CUSTOM_TASK_TILE: IconTileProps = { icon: 'edit-3', tint: 'gray' };

export function getTaskTile(task: Task): IconTileProps {
  return task.template ? CATEGORY_TILES[task.template.category] : CUSTOM_TASK_TILE;
}

export interface TaskDetailText {
  text: string;
  color?: ColorName;
}

export function formatDoneText(doneAt: string | null, today: CalendarDate): string {
  const doneDate = doneAt === null ? today : getLocalDate(doneAt);
  const dayName = getRelativeDayName(doneDate, today)?.toLowerCase();
  return `Done ${dayName ?? formatDate(doneDate, 'monthDay')}`;
}

export function getPriorityLabel(task: Task, daysLeft: number): string | undefined {
  if (needsEarlyStart(task, daysLeft)) return 'Start now';
  return task.template?.isCritical ? 'Don’t miss' : undefined;
}

function getTaskStatus(task: Task, today: CalendarDate, daysLeft: number): TaskDetailText {
  if (task.done) return { text: formatDoneText(task.doneAt, today) };
  if (task.list === 'newHome') return { text: 'To do' };
  const dateText = formatRelativeDate(task.dueDate, today);
  if (!isTaskOverdue(task, today)) {
    return { text: dateText, color: task.dueDate === today ? 'accent' : undefined };
  }
  // Every open task of a past week is overdue, so color would distinguish none of them.
  const isInPastWeek = task.weekOffset > getWeekOffset(daysLeft);
  return { text: `Overdue · ${dateText}`, color: isInPastWeek ? undefined : 'danger' };
}

/** Returns the parts of a row's second line. */
export function listTaskDetails(
  task: Task,
  today: CalendarDate,
  daysLeft: number,
): TaskDetailText[] {
  const details = [getTaskStatus(task, today, daysLeft)];
  const priorityLabel = getPriorityLabel(task, daysLeft);
  if (priorityLabel && isTaskOpen(task)) details.push({ text: priorityLabel, color: 'warning' });
  if (task.hidden) details.push({ text: 'Hidden' });
  if (task.notes !== '') details.push({ text: 'Has notes' });
  return details;
}
