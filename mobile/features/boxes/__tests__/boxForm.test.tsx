import { act, fireEvent, screen } from '@testing-library/react-native';
import { enterText, pressButton } from '../../../__tests__/support/interactions';
import { buildBoxes, buildNumberedBox, openBoxes, openNewKitchenBox } from './support/openBoxes';

it('rejects a duplicate number inline and saves nothing', async () => {
  const { readRecords } = await openNewKitchenBox([buildNumberedBox(3)]);
  await enterText('Box number', '3');

  await pressButton('Save');

  expect(await screen.findByText('Box 3 already exists')).toBeOnTheScreen();
  expect(await readRecords('box')).toHaveLength(1);
});

it('adds an item on Return without dismissing the keyboard', async () => {
  await openNewKitchenBox();
  await enterText('Add an item', 'mugs');
  const input = screen.getByLabelText('Add an item');

  await act(async () => fireEvent(input, 'submitEditing', { nativeEvent: { text: 'mugs' } }));

  expect(screen.getByRole('button', { name: 'Remove mugs' })).toBeOnTheScreen();
  expect(input).toHaveDisplayValue('');
  expect(input).toHaveProp('submitBehavior', 'submit');
});

it('saves pasted items and an item that is still in the input', async () => {
  const { readRecords } = await openNewKitchenBox();
  await enterText('Add an item', '- plates\n- bowls');
  await enterText('Add an item', 'whisk');

  await pressButton('Save');

  expect(await readRecords('box')).toMatchObject([{ items: ['plates', 'bowls', 'whisk'] }]);
});

it('replaces an edited item', async () => {
  const { readRecords } = await openBoxes([buildNumberedBox(1, { items: ['plates', 'mgus'] })]);
  await pressButton(/^Box 1,/);
  await pressButton('Edit mgus');
  await enterText('Add an item', 'mugs');

  await pressButton('Save');

  expect(await readRecords('box')).toMatchObject([{ items: ['plates', 'mugs'] }]);
});

it('warns after saving a box without items', async () => {
  await openNewKitchenBox();

  await pressButton('Save');

  expect(await screen.findByText('Box 1 saved with no items listed')).toBeOnTheScreen();
});

it('keeps the room and suggests the next number after "Save and add next"', async () => {
  await openNewKitchenBox([buildNumberedBox(4)]);
  await enterText('Add an item', 'mugs\n');

  await pressButton('Save and add next');

  expect(screen.getByLabelText('Box number')).toHaveDisplayValue('6');
  expect(screen.getByRole('radio', { name: 'Kitchen' })).toBeChecked();
  expect(screen.queryByRole('button', { name: 'Remove mugs' })).toBeNull();
});

it('saves the last free box, then opens the Paywall instead of the next form', async () => {
  const { readRecords } = await openNewKitchenBox(buildBoxes(19));

  await pressButton('Save and add next');

  expect(await screen.findByText('Room for every box')).toBeOnTheScreen();
  expect(await readRecords('box')).toHaveLength(20);
});

it('saves a new box before it opens its label', async () => {
  const { readRecords } = await openNewKitchenBox();

  await pressButton('Save and print label');

  expect(await screen.findByRole('heading', { name: /labels$/i })).toBeOnTheScreen();
  expect(await readRecords('box')).toHaveLength(1);
});

it('selects a room that is added from the form', async () => {
  await openNewKitchenBox();
  await pressButton('Add room');
  await enterText('Room name', 'Attic');

  await pressButton('Save room');

  expect(await screen.findByRole('radio', { name: 'Attic' })).toBeChecked();
});

it('advances the status one step per tap without rewriting the box', async () => {
  const box = buildNumberedBox(1);
  const { readRecords } = await openBoxes([box], { isPremium: true });
  await pressButton(/^Box 1,/);

  await pressButton('Next status');
  await pressButton('Next status');
  await pressButton('Save');

  expect(await readRecords('boxStatus')).toMatchObject([{ id: 'box-1', status: 'unloaded' }]);
  expect(await readRecords('box')).toEqual([box]);
});

it('hides the status stepper from a free user', async () => {
  await openNewKitchenBox();

  expect(screen.queryByRole('button', { name: 'Next status' })).toBeNull();
});

it('keeps the input after a failed write', async () => {
  const { failWrites } = await openNewKitchenBox();
  await enterText('Add an item', 'mugs');
  await failWrites();

  await pressButton('Save');

  expect(await screen.findByText(/That didn’t save/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('mugs')).toBeOnTheScreen();
});
