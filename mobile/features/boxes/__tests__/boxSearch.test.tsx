import { act, screen } from '@testing-library/react-native';
import { enterText, pressButton, pressByRole } from '../../../__tests__/support/interactions';
import { RecordStore } from '../../../repositories/recordStore';
import { COLORS } from '../../../shared/theme';
import { buildNumberedBox, openBoxes } from './support/openBoxes';

const BOXES = [
  buildNumberedBox(2, { roomId: 'bedroom', items: ['lamp'] }),
  buildNumberedBox(7, { items: ['mugs', 'coffee maker'] }),
];

/** Delays the result of the next query until the returned function is called. */
function delayNextQuery() {
  let releaseQuery;
  const release = new Promise((resolve) => (releaseQuery = resolve));
  const spy = jest.spyOn(RecordStore.prototype, 'runQuery');
  spy.mockImplementationOnce(async function (query) {
    spy.mockRestore();
    await release;
    return this.runQuery(query);
  });
  return releaseQuery;
}

it('opens box 7 from the result for "COFFEE"', async () => {
  await openBoxes(BOXES);
  await enterText('Search boxes', 'COFFEE');
  await screen.findByText('coffee maker – Box 7 – Kitchen');

  await pressButton('coffee maker – Box 7 – Kitchen');

  expect(await screen.findByRole('heading', { name: 'Box 7' })).toBeOnTheScreen();
});

it('highlights the match', async () => {
  await openBoxes(BOXES);

  await enterText('Search boxes', 'MAK');

  expect(await screen.findByText('mak')).toHaveStyle({
    backgroundColor: COLORS.light.accentContainer,
  });
});

it('names the query when nothing matches', async () => {
  await openBoxes(BOXES);

  await enterText('Search boxes', ' Piano ');

  expect(await screen.findByText("No box contains 'Piano'")).toBeOnTheScreen();
});

it('extends a search without results from one room to all rooms', async () => {
  await openBoxes(BOXES);
  await pressByRole('radio', 'Kitchen');
  await enterText('Search boxes', 'lamp');

  await pressButton('Search all rooms');

  expect(await screen.findByText('lamp – Box 2 – Bedroom')).toBeOnTheScreen();
});

it('updates the results after an edit', async () => {
  await openBoxes(BOXES);
  await enterText('Search boxes', 'lamp');
  await pressButton('lamp – Box 2 – Bedroom');
  await pressByRole('radio', 'Kitchen');

  await pressButton('Save');

  expect(await screen.findByText('lamp – Box 2 – Kitchen')).toBeOnTheScreen();
});

it('keeps the newer result when an earlier query resolves last', async () => {
  await openBoxes(BOXES);
  await screen.findByRole('button', { name: /^Box 7,/ });
  const releaseQuery = delayNextQuery();
  await enterText('Search boxes', 'mugs');
  await enterText('Search boxes', 'lamp');

  await act(async () => releaseQuery());

  expect(screen.getByText(/ – Box /)).toHaveTextContent('lamp – Box 2 – Bedroom');
});
