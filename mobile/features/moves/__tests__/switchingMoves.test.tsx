import { act, screen } from '@testing-library/react-native';
import { buildMove } from '../../../../dev/samples/recordBuilders';
import { enterText, pressButton, pressByRole } from '../../../__tests__/support/interactions';
import { renderApp } from '../../../__tests__/support/renderApp';

const TWO_MOVES = { move: [buildMove(), buildMove({ id: 'move-2', name: 'Oak Lane' })] };
const CHOICE_TITLE = 'Pick your active move';

function findMoveButton(moveName) {
  return screen.findByRole('button', { name: `${moveName}, switch move` });
}

async function createSecondMove() {
  await pressButton(/switch move$/);
  await pressButton('New move');
  await enterText('Move name', 'Oak Lane');
  for (const name of ['Continue', 'Continue', 'Skip', 'Create']) await pressButton(name);
}

/** Launches with one move, then again with a second one that this device did not create. */
async function receiveSecondMove() {
  const { services } = await renderApp();
  screen.unmount();
  return renderApp({ services, records: TWO_MOVES });
}

it('opens the Paywall when a free user starts a second move', async () => {
  await renderApp();
  await pressButton(/switch move$/);

  await pressButton('New move, locked');

  expect(await screen.findByRole('button', { name: 'Get Premium' })).toBeOnTheScreen();
});

it('opens a newly created second move', async () => {
  await renderApp({ isPremium: true });

  await createSecondMove();

  expect(await findMoveButton('Oak Lane')).toBeOnTheScreen();
});

it.each([
  [true, 'Oak Lane'],
  [false, 'Maple Street'],
])('with isPremium %s, launches with %s after Oak Lane was opened', async (isPremium, expected) => {
  const { restartApp } = await renderApp({ records: TWO_MOVES, isPremium });
  await pressButton(/switch move$/);
  await pressByRole('radio', /^Oak Lane/);

  await restartApp();

  expect(await findMoveButton(expected)).toBeOnTheScreen();
});

it('opens the other move read-only after expiry, without asking for the active move', async () => {
  const { services } = await renderApp({ isPremium: true });
  await createSecondMove();
  await act(() => services.billing.expirePremium());
  await pressButton(/switch move$/);

  await pressByRole('radio', /^Maple Street.*Read-only$/);

  expect(await screen.findByText('This move is read-only')).toBeOnTheScreen();
  expect(screen.queryByText(CHOICE_TITLE)).not.toBeOnTheScreen();
});

it('activates the move that is open read-only when premium returns', async () => {
  const { services, restartApp } = await renderApp({ isPremium: true });
  await createSecondMove();
  await act(() => services.billing.expirePremium());
  await pressButton(/switch move$/);
  await pressByRole('radio', /^Maple Street/);

  await act(() => services.billing.grantPremium());
  await restartApp();

  expect(await findMoveButton('Maple Street')).toBeOnTheScreen();
});

it('asks a free user who receives a second move for the active one, once', async () => {
  const { restartApp } = await receiveSecondMove();
  await pressByRole('radio', /^Oak Lane/);
  await pressButton('Make it my active move');

  await restartApp();
  await pressButton('Oak Lane, switch move');

  expect(await screen.findByRole('radio', { name: /^Maple Street.*Read-only$/ })).toBeOnTheScreen();
  expect(screen.queryByText(CHOICE_TITLE)).not.toBeOnTheScreen();
});
