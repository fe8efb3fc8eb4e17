import { execFileSync } from 'node:child_process';
import { addDays, formatRelativeDate, formatTimeOfDay, isCalendarDate } from '../calendarDate';

/** Jest's sandbox cannot change the time zone, so `expression` runs in a child process. */
function evaluateInTimeZone(timeZone, expression) {
  const script = `const dates = require('../calendarDate.ts'); JSON.stringify(${expression})`;
  const options = { cwd: __dirname, env: { ...process.env, TZ: timeZone }, encoding: 'utf8' };
  return JSON.parse(
    execFileSync(process.execPath, ['--require', 'tsx/cjs', '--print', script], options),
  );
}

it('counts 2 days across the start of daylight saving time in America/New_York', () => {
  const expression = `dates.countDaysBetween('2027-03-13', '2027-03-15')`;

  expect(evaluateInTimeZone('America/New_York', expression)).toBe(2);
});

it('keeps the clock time of an instant on the first day of daylight saving time', () => {
  const expression = `dates.getLocalInstant('2027-03-14', 9 * 60)`;

  expect(evaluateInTimeZone('America/New_York', expression)).toBe('2027-03-14T13:00:00.000Z');
});

it.each([
  ['Pacific/Honolulu', '2027-01-08T09:00:00Z', '2027-01-07'],
  ['Pacific/Tongatapu', '2027-01-08T12:00:00Z', '2027-01-09'],
])('returns the local date in %s', (timeZone, instant, expectedDate) => {
  expect(evaluateInTimeZone(timeZone, `dates.getLocalDate('${instant}')`)).toBe(expectedDate);
});

it('adds days across a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

it.each(['2027-02-30', '2027-1-8', '2027-01-08T00:00:00Z', 20270108])(
  'rejects %p as a date',
  (value) => {
    expect(isCalendarDate(value)).toBe(false);
  },
);

it.each([
  ['2027-01-07', 'Yesterday'],
  ['2027-01-08', 'Today'],
  ['2027-01-09', 'Tomorrow'],
  ['2027-01-11', 'Mon, Jan 11'],
])('formats %s relative to 2027-01-08', (date, expectedText) => {
  expect(formatRelativeDate(date, '2027-01-08')).toBe(expectedText);
});

it('formats a minute of the day on a 12-hour clock', () => {
  expect(formatTimeOfDay(19 * 60 + 30)).toBe('7:30 PM');
});
