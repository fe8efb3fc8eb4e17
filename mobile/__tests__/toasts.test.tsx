import { screen } from '@testing-library/react-native';
import { buildCustomTask } from '../../dev/samples/recordBuilders';
import { openTab, pressButton, pressByRole } from './support/interactions';
import { renderApp } from './support/renderApp';

async function showUndoToast() {
  await renderApp({ records: { task: [buildCustomTask({ title: 'Return the ladder' })] } });
  await pressButton(/^Return the ladder/);
  await pressButton('Delete task');
  await screen.findByText('Task deleted');
}

it('hides the toast when a screen opens', async () => {
  await showUndoToast();

  await pressButton('Add task');

  expect(screen.queryByText('Task deleted')).toBeNull();
});

it('hides the toast when a sheet opens', async () => {
  await showUndoToast();
  await openTab('Essentials');

  await pressButton('Add item');

  expect(screen.queryByText('Task deleted', { includeHiddenElements: true })).toBeNull();
});

it('hides the reminder offer while a toast is visible', async () => {
  await renderApp();
  await pressByRole('checkbox', 'Give your landlord written notice');
  await screen.findByText('Want a nudge when tasks are due?');
  await pressButton(/^Read your lease/);

  await pressButton('Hide task');

  await screen.findByText('1 task hidden');
  expect(
    screen.queryByText('Want a nudge when tasks are due?', { includeHiddenElements: true }),
  ).toBeNull();
});
