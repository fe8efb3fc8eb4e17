import memoize from 'lodash/memoize';
import moment from 'moment';

/** A date without a time or a time zone, as `YYYY-MM-DD`. Values compare as strings. */
export type CalendarDate = string;

const ISO_DATE_FORMAT = 'YYYY-MM-DD';

const DISPLAY_FORMATS = {
  monthDay: 'MMM D',
  weekdayMonthDay: 'ddd, MMM D',
  monthDayYear: 'MMM D, YYYY',
  monthYear: 'MMMM YYYY',
  full: 'dddd, MMMM D, YYYY',
} as const;

export type DateFormat = keyof typeof DISPLAY_FORMATS;

/** Parses in UTC, which has no daylight saving time. Callers clone the result to mutate it. */
const parseDate = memoize((date: CalendarDate) => moment.utc(date, ISO_DATE_FORMAT, true));

export function isCalendarDate(value: unknown): value is CalendarDate {
  return typeof value === 'string' && moment.utc(value, ISO_DATE_FORMAT, true).isValid();
}

/** Returns the date of `instant` in the device's time zone. */
export function getLocalDate(instant: Date | string): CalendarDate {
  return moment(instant).format(ISO_DATE_FORMAT);
}

/** Returns the instant at which the device's clock shows `minuteOfDay` on `date`. */
export function getLocalInstant(date: CalendarDate, minuteOfDay: number): Date {
  return moment(date, ISO_DATE_FORMAT)
    .set({ hour: Math.floor(minuteOfDay / 60), minute: minuteOfDay % 60 })
    .toDate();
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return parseDate(date).clone().add(dayCount, 'days').format(ISO_DATE_FORMAT);
}

/** Returns a negative number when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return parseDate(endDate).diff(parseDate(startDate), 'days');
}

export function formatDate(date: CalendarDate, format: DateFormat): string {
  return parseDate(date).format(DISPLAY_FORMATS[format]);
}

const RELATIVE_DAY_NAMES = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

/** Returns undefined when `date` is more than one day from `today`. */
export function getRelativeDayName(date: CalendarDate, today: CalendarDate): string | undefined {
  return RELATIVE_DAY_NAMES.get(countDaysBetween(today, date));
}

/** Returns, for example, "Tomorrow" or "Mon, Jan 11". */
export function formatRelativeDate(date: CalendarDate, today: CalendarDate): string {
  return getRelativeDayName(date, today) ?? formatDate(date, 'weekdayMonthDay');
}

/** Returns, for example, "5 minutes ago" or "in 3 hours". */
export function formatRelativeTime(instant: Date | string, now: Date): string {
  return moment(instant).from(now);
}

/** Returns, for example, "7:30 PM". */
export function formatTimeOfDay(minuteOfDay: number): string {
  return moment.utc(0).add(minuteOfDay, 'minutes').format('h:mm A');
}
