import { formatDate } from '@boxturtle/domain';
import { screen } from '@testing-library/react-native';
import { buildCustomTask, getDateFromToday } from '../../../../dev/samples/recordBuilders';
import { enterText, pressButton, pressByRole } from '../../../__tests__/support/interactions';
import { renderApp } from '../../../__tests__/support/renderApp';

async function openCustomTask() {
  const app = await renderApp({
    records: { task: [buildCustomTask({ title: 'Return the ladder' })] },
  });
  await pressButton(/^Return the ladder/);
  return app;
}

async function enterNewTask(title) {
  await pressButton('Add task');
  await enterText('Title', title);
}

it('lists a new task as due today', async () => {
  await renderApp();
  await enterNewTask('  Borrow a dolly ');

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Borrow a dolly, Today' })).toBeOnTheScreen();
});

it('names the week of a new task in a toast', async () => {
  await renderApp();
  await enterNewTask('Borrow a dolly');

  await pressButton('Save');

  expect(await screen.findByText('Added to “Week 8”')).toBeOnTheScreen();
});

it('rejects a blank title inline', async () => {
  await renderApp();
  await enterNewTask('   ');

  await pressButton('Save');

  expect(await screen.findByText('Give the task a title')).toBeOnTheScreen();
});

it('keeps the input after a failed write', async () => {
  const { failWrites } = await renderApp();
  await enterNewTask('Borrow a dolly');
  await failWrites();

  await pressButton('Save');

  expect(await screen.findByText(/That didn’t save/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Borrow a dolly')).toBeOnTheScreen();
});

it('keeps a changed form open when the discard prompt is declined', async () => {
  await renderApp();
  await enterNewTask('Borrow a dolly');
  await pressButton('Close');

  await pressButton('Keep editing');

  expect(screen.getByDisplayValue('Borrow a dolly')).toBeOnTheScreen();
});

it('closes a changed form when the discard prompt is confirmed', async () => {
  await renderApp();
  await enterNewTask('Borrow a dolly');
  await pressButton('Close');

  await pressButton('Discard changes');

  expect(await screen.findByRole('button', { name: 'Add task' })).toBeOnTheScreen();
});

it('saves an edited title', async () => {
  await openCustomTask();
  await pressButton('Edit task');
  await enterText('Title', 'Return both ladders');

  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Return both ladders' })).toBeOnTheScreen();
});

it('reschedules a task to the selected date', async () => {
  const dueDate = `${getDateFromToday(0).slice(0, 8)}15`;
  await openCustomTask();
  await pressButton(/reschedule$/);

  await pressByRole('radio', new RegExp(formatDate(dueDate, 'full')));

  expect(await screen.findByRole('button', { name: / 15, reschedule$/ })).toBeOnTheScreen();
});

it('deletes a task that has unsaved notes', async () => {
  const { readRecords } = await openCustomTask();
  await enterText('Your notes', 'Behind the shed');

  await pressButton('Delete task');

  await screen.findByRole('button', { name: 'Add task' });
  expect(await readRecords('task')).toEqual([]);
});

it('restores a deleted task on Undo', async () => {
  await openCustomTask();
  await pressButton('Delete task');

  await pressButton('Undo');

  expect(await screen.findByRole('checkbox', { name: 'Return the ladder' })).toBeOnTheScreen();
});
