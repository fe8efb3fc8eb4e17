import { screen } from '@testing-library/react-native';
import { buildBoxStatus } from '../../../../dev/samples/recordBuilders';
import { pressButton, pressByRole } from '../../../__tests__/support/interactions';
import { buildBoxes, buildNumberedBox, openBoxes } from './support/openBoxes';

const PAYWALL_HEADING = 'Room for every box';

async function findRowLabels() {
  const rows = await screen.findAllByRole('button', { name: /^Box \d/ });
  return rows.map((row) => row.props.accessibilityLabel);
}

it('shows the empty state without boxes', async () => {
  await openBoxes();

  expect(await screen.findByText('No boxes yet – add your first box')).toBeOnTheScreen();
});

it('lists only the boxes of the selected room, in numeric order', async () => {
  await openBoxes([
    buildNumberedBox(10),
    buildNumberedBox(3, { roomId: 'bedroom' }),
    buildNumberedBox(2),
  ]);

  await pressByRole('radio', 'Kitchen');

  expect(await findRowLabels()).toEqual(['Box 2, Kitchen, 0 items', 'Box 10, Kitchen, 0 items']);
});

it.each([
  [true, 1],
  [false, 0],
])('with isPremium %s, shows %i status tags', async (isPremium, expectedCount) => {
  const box = buildNumberedBox(1);

  await openBoxes([box], { isPremium, records: { boxStatus: [buildBoxStatus(box, 'loaded')] } });
  await findRowLabels();

  expect(screen.queryAllByText('Loaded')).toHaveLength(expectedCount);
});

it('opens the Paywall and creates no box at the free limit', async () => {
  const { readRecords } = await openBoxes(buildBoxes(20));

  await pressButton('Add box');

  expect(await screen.findByText(PAYWALL_HEADING)).toBeOnTheScreen();
  expect(await readRecords('box')).toHaveLength(20);
});

it('opens the Paywall instead of Move Day for a free user', async () => {
  await openBoxes(buildBoxes(1));

  await pressButton('Move Day, locked');

  expect(await screen.findByRole('button', { name: /^Restore/ })).toBeOnTheScreen();
});

it('changes the room of the selected boxes', async () => {
  const { readRecords } = await openBoxes(buildBoxes(3));
  await pressButton('Select');
  await pressByRole('checkbox', /^Box 1,/);
  await pressByRole('checkbox', /^Box 3,/);

  await pressButton('Change room');
  await pressButton('Bedroom');

  const boxes = await readRecords('box');
  expect(boxes.map(({ roomId }) => roomId)).toEqual(['bedroom', 'kitchen', 'bedroom']);
});

it('restores each previous room on Undo', async () => {
  const { readRecords } = await openBoxes([
    buildNumberedBox(1),
    buildNumberedBox(2, { roomId: 'bedroom' }),
  ]);
  await pressButton('Select');
  await pressButton('Select all');
  await pressButton('Change room');
  await pressButton('Bedroom');

  await pressButton('Undo');

  expect(await readRecords('box')).toMatchObject([{ roomId: 'kitchen' }, { roomId: 'bedroom' }]);
});

it('deletes all boxes of the selected room, then lists the other rooms', async () => {
  await openBoxes([...buildBoxes(2), buildNumberedBox(3, { roomId: 'bedroom' })]);
  await pressByRole('radio', 'Kitchen');
  await pressButton('Select');
  await pressButton('Select all');

  await pressButton('Delete boxes');

  expect(await findRowLabels()).toEqual(['Box 3, Bedroom, 0 items']);
});

it('restores a deleted box on Undo', async () => {
  await openBoxes(buildBoxes(1));
  await pressButton(/^Box 1,/);
  await pressButton('Delete box');

  await pressButton('Undo');

  expect(await findRowLabels()).toEqual(['Box 1, Kitchen, 0 items']);
});

it('restores a box above the free limit on Undo', async () => {
  const { readRecords } = await openBoxes(buildBoxes(21));
  await pressButton(/^Box 1,/);
  await pressButton('Delete box');

  await pressButton('Undo');

  await screen.findByRole('button', { name: /^Box 1,/ });
  expect(await readRecords('box')).toHaveLength(21);
});

it('clears the duplicate flag of both boxes after one is renumbered', async () => {
  await openBoxes([buildNumberedBox(8), buildNumberedBox(8, { id: 'other', roomId: 'bedroom' })]);
  await pressButton('Box 8, Bedroom, 0 items, Number used twice');

  await pressButton('Make this Box 9');
  await pressButton('Save');

  expect(await findRowLabels()).toEqual(['Box 8, Kitchen, 0 items', 'Box 9, Bedroom, 0 items']);
});
