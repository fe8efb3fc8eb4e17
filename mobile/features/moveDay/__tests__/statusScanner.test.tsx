import { screen } from '@testing-library/react-native';
import { pressButton, pressByRole } from '../../../__tests__/support/interactions';
import { emitFrames, enterBoxNumber } from '../../scanning/__tests__/support/scannerInput';
import { renderBoard } from './support/renderBoard';

const FIRST_LINK = 'boxturtle://box/box-1';
const SECOND_LINK = 'boxturtle://box/box-2';

async function renderScanner(statuses, stepLabel) {
  const app = await renderBoard(statuses);
  await pressButton('Scan boxes');
  await pressByRole('radio', stepLabel);
  return app;
}

it('gives one haptic and one count for each box in repeated frames', async () => {
  const { services } = await renderScanner(['packed', 'packed', 'packed'], 'Loading');

  await emitFrames(services, [FIRST_LINK, FIRST_LINK, SECOND_LINK, FIRST_LINK, SECOND_LINK]);

  expect(await screen.findByLabelText('2 of 3 loaded')).toBeOnTheScreen();
  expect(screen.getByText('Box 2 loaded')).toBeOnTheScreen();
  expect(services.device.playedHaptics).toEqual(['success', 'success']);
});

it('changes nothing for a box that has reached the step', async () => {
  const { services, readRecords } = await renderScanner(['loaded'], 'Loading');
  const initialRecords = await readRecords('boxStatus');

  await emitFrames(services, [FIRST_LINK]);

  expect(await screen.findByText('Box 1 is already loaded')).toBeOnTheScreen();
  expect(await readRecords('boxStatus')).toEqual(initialRecords);
});

it('shows the destination room when unloading', async () => {
  const { services } = await renderScanner(['loaded', 'loaded'], 'Unloading');

  await emitFrames(services, [SECOND_LINK]);

  expect(await screen.findByRole('heading', { name: 'Goes to Office' })).toBeOnTheScreen();
});

it('warns about a box that skipped a step without changing it', async () => {
  const { services, readRecords } = await renderScanner(['packed'], 'Unloading');

  await emitFrames(services, [FIRST_LINK, FIRST_LINK]);

  expect(await screen.findByText('Box 1 skipped a step')).toBeOnTheScreen();
  expect(services.device.playedHaptics).toEqual(['warning']);
  expect(await readRecords('boxStatus')).toEqual([]);
});

it('sets a box that skipped a step to the selected status in one press', async () => {
  const { services, readRecords } = await renderScanner(['packed'], 'Unloading');
  await emitFrames(services, [FIRST_LINK]);

  await pressButton('Mark as Unloaded');

  expect(await readRecords('boxStatus')).toMatchObject([{ id: 'box-1', status: 'unloaded' }]);
});

it('keeps a scan undone while its label stays in view', async () => {
  const { services, readRecords } = await renderScanner(['packed'], 'Loading');
  await emitFrames(services, [FIRST_LINK]);

  await pressButton('Undo');
  await emitFrames(services, [FIRST_LINK]);

  expect(await readRecords('boxStatus')).toMatchObject([{ id: 'box-1', status: 'packed' }]);
});

it('advances a box by its typed number', async () => {
  const { readRecords } = await renderScanner(['packed', 'packed'], 'Loading');

  await enterBoxNumber('2');

  expect(await readRecords('boxStatus')).toMatchObject([{ id: 'box-2', status: 'loaded' }]);
});

it('reports a failed write without confirming the scan', async () => {
  const { services, failWrites } = await renderScanner(['packed'], 'Loading');
  await failWrites();

  await emitFrames(services, [FIRST_LINK]);

  expect(await screen.findByText(/That didn’t save/)).toBeOnTheScreen();
  expect(services.device.playedHaptics).toEqual([]);
});
