import { buildCost, buildCustomTask, buildMove } from '../../../dev/samples/recordBuilders';
import { generateTasks } from '../../tasks';
import { planReminders } from '../planReminders';

const move = buildMove({ movingDate: '2027-03-01' });

function planForRecords({ records = [], costs = [], now = new Date(2026, 0, 1) }) {
  const tasks = generateTasks(move, [], records).filter((task) => task.isCustom);
  return planReminders({ move, tasks, costs }, 9 * 60 + 30, now);
}

function buildDeposit(overrides = {}) {
  return buildCost({ title: 'Security deposit', paidCents: 100, refundable: true, ...overrides });
}

it('names the tasks of one day in a single reminder at the selected time', () => {
  const records = ['A', 'B', 'C'].map((title) => buildCustomTask({ title, dayOffset: -1 }));

  expect(planForRecords({ records })).toEqual([
    {
      title: '3 tasks for today',
      body: 'A · B · and 1 more',
      destination: 'checklist',
      triggerAt: new Date(2027, 1, 28, 9, 30),
    },
  ]);
});

it.each([{ done: true }, { hidden: true }, { list: 'newHome' }])(
  'skips a task with %o',
  (overrides) => {
    expect(planForRecords({ records: [buildCustomTask(overrides)] })).toEqual([]);
  },
);

it('skips today once the selected time has passed', () => {
  const records = [buildCustomTask({ dayOffset: 0 })];

  expect(planForRecords({ records, now: new Date(2027, 2, 1, 9, 31) })).toEqual([]);
});

it('keeps the earliest 64 reminders', () => {
  const records = Array.from({ length: 100 }, (_, dayOffset) => buildCustomTask({ dayOffset }));

  const reminders = planForRecords({ records });

  expect(reminders).toHaveLength(64);
  expect(reminders[0].title).toBe('It’s moving day');
});

it('reminds of a deposit that is still due 30 days after the move', () => {
  expect(planForRecords({ costs: [buildDeposit()] })).toMatchObject([
    {
      body: 'Still due back: Security deposit',
      destination: 'deposits',
      triggerAt: new Date(2027, 2, 31, 9, 30),
    },
  ]);
});

it('skips a refunded deposit', () => {
  expect(planForRecords({ costs: [buildDeposit({ refunded: true })] })).toEqual([]);
});

it('merges a deposit into the task reminder of the same day', () => {
  const records = [buildCustomTask({ title: 'A', dayOffset: 30 })];

  expect(planForRecords({ records, costs: [buildDeposit()] })).toMatchObject([
    { body: 'A\nStill due back: Security deposit' },
  ]);
});
