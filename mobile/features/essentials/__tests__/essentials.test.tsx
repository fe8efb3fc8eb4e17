import { screen } from '@testing-library/react-native';
import { buildMove } from '../../../../dev/samples/recordBuilders';
import {
  enterText,
  openTab,
  pressButton,
  pressButtonTwice,
  pressByRole,
} from '../../../__tests__/support/interactions';
import { renderApp } from '../../../__tests__/support/renderApp';

const ITEM_NAME = 'Keys to both homes';

async function renderEssentials(moveOverrides = {}) {
  const app = await renderApp({ records: { move: [buildMove(moveOverrides)] } });
  await openTab('Essentials');
  return app;
}

async function deleteItem() {
  await pressButton(`Edit ${ITEM_NAME}`);
  await pressButton('Delete item');
}

it('shows the date two days before the move in the banner', async () => {
  await renderEssentials({ movingDate: '2100-02-03' });

  expect(screen.getByText('Pack by Mon, Feb 1')).toBeOnTheScreen();
});

it('omits the banner after the moving date', async () => {
  await renderEssentials({ movingDate: '2020-02-03' });

  expect(screen.queryByText(/^Pack by/)).toBeNull();
});

it('stores one row for a default item when it is packed', async () => {
  const { readRecords } = await renderEssentials();

  await pressByRole('checkbox', ITEM_NAME);

  expect(await readRecords('essentialItem')).toMatchObject([{ id: 'move-1:keys', packed: true }]);
});

it('counts a packed item in the progress', async () => {
  await renderEssentials();

  await pressByRole('checkbox', ITEM_NAME);

  expect(await screen.findByText(/^1 of \d+ packed$/)).toBeOnTheScreen();
});

it('plays a light haptic for a packed item', async () => {
  const { services } = await renderEssentials();

  await pressByRole('checkbox', ITEM_NAME);

  expect(services.device.playedHaptics).toEqual(['light']);
});

it('reverts the checkbox and reports a failed write', async () => {
  const { failWrites } = await renderEssentials();
  await failWrites();

  await pressByRole('checkbox', ITEM_NAME);

  expect(await screen.findByText(/That didn’t save/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: ITEM_NAME })).not.toBeChecked();
});

it('adds an item to the category of the pressed heading', async () => {
  const { readRecords } = await renderEssentials();
  await pressButton('Add to Sleep');
  await enterText('Item', ' White noise machine ');

  await pressButton('Save item');

  expect(await readRecords('essentialItem')).toMatchObject([
    { defaultKey: null, category: 'sleep', name: 'White noise machine', packed: false },
  ]);
});

it('adds one item on a double press', async () => {
  const { readRecords } = await renderEssentials();
  await pressButton('Add item');
  await enterText('Item', 'Umbrella');

  await pressButtonTwice('Save item');

  expect(await readRecords('essentialItem')).toHaveLength(1);
});

it('edits the name and category of a default item', async () => {
  const { readRecords } = await renderEssentials();
  await pressButton(`Edit ${ITEM_NAME}`);
  await enterText('Item', 'Garage opener');
  await pressByRole('radio', 'Tools');

  await pressButton('Save item');

  expect(await readRecords('essentialItem')).toMatchObject([
    { id: 'move-1:keys', category: 'tools', name: 'Garage opener' },
  ]);
});

it('keeps the entered name when the user declines to discard it', async () => {
  await renderEssentials();
  await pressButton('Add item');
  await enterText('Item', 'Umbrella');
  await pressButton('Dismiss');

  await pressButton('Keep editing');

  expect(await screen.findByDisplayValue('Umbrella')).toBeOnTheScreen();
});

it('removes a deleted default item from the list', async () => {
  await renderEssentials();

  await deleteItem();

  expect(screen.getByRole('checkbox', { name: 'Wallet and photo ID' })).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox', { name: ITEM_NAME })).toBeNull();
});

it('restores a deleted item with its packed state on Undo', async () => {
  await renderEssentials();
  await pressByRole('checkbox', ITEM_NAME);
  await deleteItem();

  await pressButton('Undo');

  expect(await screen.findByRole('checkbox', { name: ITEM_NAME })).toBeChecked();
});
