import { AFTER_MOVE_WEEK_OFFSET, FIRST_WEEK_OFFSET, MOVE_DAY_WEEK_OFFSET } from '../templates';
import { formatCount } from '../text';

/** Returns the week that contains the day `daysLeft` before the move; at most `FIRST_WEEK_OFFSET`. */
export function getWeekOffset(daysLeft: number): number {
  if (daysLeft < 0) return AFTER_MOVE_WEEK_OFFSET;
  if (daysLeft === 0) return MOVE_DAY_WEEK_OFFSET;
  return Math.min(Math.ceil(daysLeft / 7), FIRST_WEEK_OFFSET);
}

export function getWeekName(weekOffset: number): string {
  if (weekOffset === AFTER_MOVE_WEEK_OFFSET) return 'After the move';
  if (weekOffset === MOVE_DAY_WEEK_OFFSET) return 'Move day';
  return `Week ${weekOffset}`;
}

/** Returns, for example, "Week 8 – 56 to 50 days out". */
export function getWeekTitle(weekOffset: number): string {
  if (weekOffset <= MOVE_DAY_WEEK_OFFSET) return getWeekName(weekOffset);
  return `${getWeekName(weekOffset)} – ${weekOffset * 7} to ${weekOffset * 7 - 6} days out`;
}

/** Returns, for example, "26 days to go". */
export function formatCountdown(daysLeft: number): string {
  if (daysLeft < 0) return 'Moved';
  return daysLeft === 0 ? 'Moving day' : `${formatCount(daysLeft, 'day')} to go`;
}
