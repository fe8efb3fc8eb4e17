import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import {
  pressButton,
  pressButtonTwice,
  pressByRole,
  triggerAccessibilityAction,
} from '../../../__tests__/support/interactions';
import { renderBoard } from './support/renderBoard';

function findFirstCard(statusLabel) {
  return screen.findByRole('button', { name: `Box 1, Kitchen, ${statusLabel}` });
}

it('advances a box from packed to unpacked in four presses', async () => {
  const { readRecords } = await renderBoard(['packed']);

  for (const statusLabel of ['Packed', 'Loaded', 'Unloaded', 'In room']) {
    await pressButton(`Box 1, Kitchen, ${statusLabel}`);
  }

  expect(await findFirstCard('Unpacked')).toBeOnTheScreen();
  expect(await readRecords('boxStatus')).toMatchObject([{ id: 'box-1', status: 'unpacked' }]);
});

it('advances one step with one haptic for each press before the next render', async () => {
  const { services } = await renderBoard(['packed']);

  await pressButtonTwice('Box 1, Kitchen, Packed');

  expect(await findFirstCard('Unloaded')).toBeOnTheScreen();
  expect(services.device.playedHaptics).toEqual(['light', 'light']);
});

it('advances the boxes of one column in the selected room by one step', async () => {
  await renderBoard(['packed', 'packed', 'packed', 'packed', 'loaded']);
  await pressByRole('radio', 'Kitchen');

  await pressButton('Mark all loaded');

  await pressByRole('radio', 'All rooms');
  expect(await screen.findByLabelText('Loaded, 3 boxes')).toBeOnTheScreen();
  expect(screen.getByLabelText('Packed, 2 boxes')).toBeOnTheScreen();
});

it('reverts only the advanced boxes when a column advance is undone', async () => {
  await renderBoard(['packed', 'packed', 'loaded']);
  await pressButton('Mark all loaded');

  await pressButton('Undo');

  expect(await screen.findByLabelText('Packed, 2 boxes')).toBeOnTheScreen();
});

it('explains that an unpacked box cannot advance', async () => {
  await renderBoard(['unpacked']);

  await pressButton('Box 1, Kitchen, Unpacked');

  expect(await screen.findByText('Box 1 is already unpacked')).toBeOnTheScreen();
});

it('reverts one step on a long press', async () => {
  await renderBoard(['unloaded']);
  await findFirstCard('Unloaded');

  await act(async () => fireGestureHandler(getByGestureTestId('revert-box-1')));

  expect(await findFirstCard('Loaded')).toBeOnTheScreen();
});

it('reverts one step on the accessibility action', async () => {
  await renderBoard(['loaded']);

  await triggerAccessibilityAction('Box 1, Kitchen, Loaded', 'Move back to Packed');

  expect(await findFirstCard('Packed')).toBeOnTheScreen();
});

it('reverts only the last of two overlapping presses on Undo', async () => {
  await renderBoard(['packed']);
  await pressButtonTwice('Box 1, Kitchen, Packed');

  await pressButton('Undo');

  expect(await findFirstCard('Loaded')).toBeOnTheScreen();
});

it('lists and counts only the boxes of the selected room', async () => {
  await renderBoard(['packed', 'packed', 'packed']);

  await pressByRole('radio', 'Office');

  expect(screen.getByRole('button', { name: /^Box \d/ })).toHaveAccessibleName(
    'Box 2, Office, Packed',
  );
  expect(screen.getByRole('tab', { name: 'Packed, 1 box' })).toBeOnTheScreen();
});

it('names the boxes on the truck and those never loaded once unloading starts', async () => {
  await renderBoard(['loaded', 'loaded', 'loaded', 'packed']);

  await pressButton('Box 1, Kitchen, Loaded');

  expect(await screen.findByText('Still on the truck: Boxes 2, 3')).toBeOnTheScreen();
  expect(screen.getByText('Never loaded: Box 4')).toBeOnTheScreen();
});

it('renders only the first cards of a long column', async () => {
  await renderBoard(Array(300).fill('packed'));

  const cards = await screen.findAllByLabelText(/^Box \d/);

  expect(cards.length).toBeLessThan(30);
});

it('hides the statuses and keeps them when premium expires', async () => {
  const { services, readRecords } = await renderBoard(['loaded']);

  await act(() => services.billing.expirePremium());

  expect(await screen.findByText('Move Day is part of Premium')).toBeOnTheScreen();
  expect(await readRecords('boxStatus')).toMatchObject([{ status: 'loaded' }]);
});
