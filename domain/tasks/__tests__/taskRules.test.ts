import { buildCustomTask, buildMove } from '../../../dev/samples/recordBuilders';
import {
  calculateTaskProgress,
  generateTasks,
  getWeekOffset,
  getWeekTitle,
  groupTasksByWeek,
  isTaskOverdue,
  rescheduleOverdueTasks,
  searchTasks,
} from '..';

const move = buildMove({ movingDate: '2027-03-01' });

function buildTasks(overridesList) {
  return generateTasks(move, [], overridesList.map(buildCustomTask)).filter(
    (task) => task.isCustom,
  );
}

it.each([
  [100, 8],
  [56, 8],
  [50, 8],
  [49, 7],
  [1, 1],
  [0, 0],
  [-1, -1],
])('puts %i days left in week %i', (daysLeft, expectedWeek) => {
  expect(getWeekOffset(daysLeft)).toBe(expectedWeek);
});

it.each([
  [8, 'Week 8 – 56 to 50 days out'],
  [0, 'Move day'],
  [-1, 'After the move'],
])('titles week %i', (weekOffset, expectedTitle) => {
  expect(getWeekTitle(weekOffset)).toBe(expectedTitle);
});

it.each([
  [{ dayOffset: -1 }, true],
  [{ dayOffset: 0 }, false],
  [{ dayOffset: -1, done: true }, false],
  [{ dayOffset: -1, hidden: true }, false],
])('on moving day, a task with %o has overdue state %p', (overrides, expected) => {
  expect(isTaskOverdue(buildTasks([overrides])[0], '2027-03-01')).toBe(expected);
});

it('rounds the percentage done down', () => {
  expect(calculateTaskProgress(buildTasks([{ done: true }, { done: true }, {}])).percentDone).toBe(
    66,
  );
});

it('excludes hidden tasks from the percentage done', () => {
  expect(calculateTaskProgress(buildTasks([{ done: true }, { hidden: true }])).percentDone).toBe(
    100,
  );
});

it('separates the weeks before the current one', () => {
  const tasks = buildTasks([{ dayOffset: -15 }, { dayOffset: -14 }]);

  expect(groupTasksByWeek(tasks, 2)).toMatchObject({
    pastWeekTasks: [{ dayOffset: -15 }],
    weekGroups: [{ weekOffset: 2, tasks: [{ dayOffset: -14 }] }],
  });
});

it.each([
  [9, 3, [-3, -3, -3, -2, -2, -2, -1, -1, -1]],
  [3, 40, [-40, -40, -39]],
  [3, 1, [-1, -1, -1]],
])('reschedules %i tasks in order with %i days left', (taskCount, daysLeft, expectedDayOffsets) => {
  const tasks = buildTasks(Array(taskCount).fill({}));

  const schedules = rescheduleOverdueTasks(tasks, daysLeft, '2027-01-08T00:00:00.000Z');

  expect(tasks.map((task) => schedules[task.id].dayOffset)).toEqual(expectedDayOffsets);
});

describe('searchTasks', () => {
  it('matches tips', () => {
    const matches = searchTasks(generateTasks(move, [], []), 'SELF-INSTALL kit');

    expect(matches.map((task) => task.templateKey)).toContain('schedule-internet');
  });

  it('ranks a title match above a notes match', () => {
    const tasks = buildTasks([{ title: 'Call', notes: 'the café' }, { title: 'Visit the cafe' }]);

    expect(searchTasks(tasks, 'cafe').map((task) => task.title)).toEqual([
      'Visit the cafe',
      'Call',
    ]);
  });

  it('matches nothing for punctuation alone', () => {
    expect(searchTasks(buildTasks([{}]), '%')).toEqual([]);
  });
});
