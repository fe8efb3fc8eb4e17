import { generateTasks } from '@boxturtle/domain';
import {
  buildCustomTask,
  buildMove,
  buildTaskRecord,
  getDateFromToday,
} from '../../../dev/samples/recordBuilders';
import { enterText, pressButton, pressByRole } from '../../support/interactions';

function buildMoveRecords(daysLeft) {
  return { move: [buildMove({ movingDate: getDateFromToday(daysLeft) })] };
}

function buildCompletedMove() {
  const { move } = buildMoveRecords(-20);
  return {
    move,
    task: generateTasks(move[0], [], []).map((task) => buildTaskRecord(task, { done: true })),
  };
}

async function searchTasks(page, text) {
  await pressButton(page, 'Search tasks');
  await enterText(page, 'Search tasks', text);
}

export default [
  { name: 'home' },
  {
    name: 'reminder-offer',
    records: buildMoveRecords(80),
    navigate: async (page) => {
      await pressByRole(page, 'checkbox', /lease/);
      await page.getByRole('button', { name: 'Remind me' }).waitFor();
    },
  },
  { name: 'moving-day', records: buildMoveRecords(0) },
  { name: 'complete', records: buildCompletedMove() },
  {
    name: 'empty',
    records: buildMoveRecords(60),
    navigate: (page) => pressByRole(page, 'radio', 'Overdue'),
  },
  {
    name: 'past-weeks-selection',
    records: buildMoveRecords(10),
    navigate: async (page) => {
      await pressButton(page, /^Catch-up/);
      await pressButton(page, 'Select');
      await pressByRole(page, 'checkbox', /^Select /);
    },
  },
  { name: 'search', navigate: (page) => searchTasks(page, 'deposit') },
  {
    name: 'detail',
    navigate: async (page) => {
      await searchTasks(page, 'internet');
      await pressButton(page, /internet/);
    },
  },
  {
    name: 'reschedule',
    records: { ...buildMoveRecords(60), task: [buildCustomTask()] },
    navigate: async (page) => {
      await pressButton(page, /^Return the ladder/);
      await pressButton(page, /reschedule$/);
    },
  },
  {
    name: 'form-error',
    navigate: async (page) => {
      await pressButton(page, 'Add task');
      await pressButton(page, 'Save');
    },
  },
];
