import { generateTasks } from '@boxturtle/domain';
import { screen } from '@testing-library/react-native';
import {
  buildCustomTask,
  buildMove,
  buildTaskRecord,
} from '../../../../dev/samples/recordBuilders';
import { pressByRole } from '../../../__tests__/support/interactions';
import { renderApp } from '../../../__tests__/support/renderApp';

const TITLE = 'Return the ladder';

function renderWithCustomTask(otherRecords = []) {
  return renderApp({ records: { task: [buildCustomTask({ title: TITLE }), ...otherRecords] } });
}

function buildDoneRecords(predicate) {
  const tasks = generateTasks(buildMove(), [], []).filter((task) => task.list === 'moving');
  return tasks.filter(predicate).map((task) => buildTaskRecord(task, { done: true }));
}

it('keeps a completed task done after a restart', async () => {
  const { restartApp } = await renderWithCustomTask();
  await pressByRole('checkbox', TITLE);

  await restartApp();

  expect(await screen.findByRole('checkbox', { name: TITLE })).toBeChecked();
});

it('reopens a task on a second press', async () => {
  const { readRecords } = await renderWithCustomTask();
  await pressByRole('checkbox', TITLE);

  await pressByRole('checkbox', TITLE);

  expect(await readRecords('task')).toMatchObject([{ done: false, doneAt: null }]);
});

it('plays a light haptic', async () => {
  const { services } = await renderWithCustomTask();

  await pressByRole('checkbox', TITLE);

  expect(services.device.playedHaptics).toEqual(['light']);
});

it('keeps a just completed task listed under the Open filter', async () => {
  await renderWithCustomTask();
  await pressByRole('radio', 'Open');

  await pressByRole('checkbox', TITLE);

  expect(screen.getByRole('checkbox', { name: TITLE })).toBeChecked();
});

it('omits a task completed before the Open filter was selected', async () => {
  await renderWithCustomTask();
  await pressByRole('checkbox', TITLE);

  await pressByRole('radio', 'Open');

  expect(screen.queryByRole('checkbox', { name: TITLE })).toBeNull();
});

it('reverts the checkbox and reports a failed write', async () => {
  const { failWrites } = await renderWithCustomTask();
  await failWrites();

  await pressByRole('checkbox', TITLE);

  expect(await screen.findByText(/That didn’t save/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: TITLE })).not.toBeChecked();
});

it('shows a message when the last task of a week is completed', async () => {
  await renderWithCustomTask(buildDoneRecords((task) => task.weekOffset === 8));

  await pressByRole('checkbox', TITLE);

  expect(await screen.findByText('Week 8 is done. Nice and steady.')).toBeOnTheScreen();
});

it('shows 100% when the last task is completed', async () => {
  await renderWithCustomTask(buildDoneRecords(() => true));

  await pressByRole('checkbox', TITLE);

  expect(await screen.findByLabelText('100% done')).toBeOnTheScreen();
});

it('offers Undo when reopening removes a task that no longer applies', async () => {
  const houseTasks = generateTasks(buildMove({ moveType: 'house' }), [], []);
  const task = houseTasks.find(({ template }) => !template.moveTypes.includes('apartment'));
  await renderApp({ records: { task: [buildTaskRecord(task, { done: true })] } });
  await pressByRole('checkbox', task.title);

  await pressByRole('button', 'Undo');

  expect(await screen.findByRole('checkbox', { name: task.title })).toBeChecked();
});
