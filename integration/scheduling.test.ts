import times from 'lodash/times';
import { createSimulatedDevice } from '../dev/devices/simulatedDevice';
import { calculateRetryDelay } from '../mobile/services/sync/calculateRetryDelay';
import { UNREACHABLE_RESULT } from './support/faults';
import { BOX, updateBox } from './support/records';

// Fake timers would also stop an in-process server, so these tests mock the transport.
const EMPTY_RESULT = {
  ok: true,
  data: { cursor: '0', changes: [], hasMore: false, rejectedChanges: [] },
};

let device;
let syncChanges;

beforeEach(async () => {
  jest.useFakeTimers();
  device = await createSimulatedDevice({ url: 'https://api.boxturtle.test' });
  await device.seedRecords({ box: [BOX] });
  syncChanges = jest.spyOn(device.app.transport, 'syncChanges').mockResolvedValue(EMPTY_RESULT);
  device.app.engine.startSyncing(device.services.network);
  await jest.advanceTimersByTimeAsync(0);
  syncChanges.mockClear();
});

afterEach(() => {
  device.app.engine.stopSyncing();
  jest.useRealTimers();
});

async function failSyncs(failureCount) {
  syncChanges.mockResolvedValue(UNREACHABLE_RESULT);
  while (syncChanges.mock.calls.length < failureCount) await jest.advanceTimersByTimeAsync(500);
  syncChanges.mockClear().mockResolvedValue(EMPTY_RESULT);
}

it('pushes the queue at start', async () => {
  expect(await device.readBacklog()).toMatchObject({ pendingChangeCount: 0 });
});

it('sends a burst of edits in one request, one second after the last', async () => {
  await updateBox(device, { notes: 'first' });
  await jest.advanceTimersByTimeAsync(900);
  await updateBox(device, { notes: 'second' });

  await jest.advanceTimersByTimeAsync(1000);

  expect(syncChanges.mock.calls).toMatchObject([[{ changes: [{ data: { notes: 'second' } }] }]]);
});

it('syncs within five seconds while edits continue', async () => {
  for (let index = 0; index < 10; index += 1) {
    await updateBox(device, { notes: `edit ${index}` });
    await jest.advanceTimersByTimeAsync(500);
  }

  expect(syncChanges).toHaveBeenCalledTimes(1);
});

it('polls every 20 seconds', async () => {
  await jest.advanceTimersByTimeAsync(60_000);

  expect(syncChanges).toHaveBeenCalledTimes(3);
});

it('retries a first failure within two seconds', async () => {
  await failSyncs(1);

  await jest.advanceTimersByTimeAsync(2000);

  expect(syncChanges).toHaveBeenCalledTimes(1);
});

it('sends no request for an edit or a poll while backing off', async () => {
  await failSyncs(7);

  await updateBox(device, { notes: 'during the backoff' });
  await jest.advanceTimersByTimeAsync(59_000);

  expect(syncChanges).not.toHaveBeenCalled();
});

it('ends the backoff on reconnect', async () => {
  await failSyncs(7);

  device.services.network.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(syncChanges).toHaveBeenCalledTimes(1);
});

it('retries within two seconds when the attempt on reconnect fails', async () => {
  await failSyncs(3);
  syncChanges.mockResolvedValueOnce(UNREACHABLE_RESULT);

  device.services.network.setOnline(true);
  await jest.advanceTimersByTimeAsync(2000);

  expect(syncChanges).toHaveBeenCalledTimes(2);
});

it('merges the triggers that arrive during a request into one more request', async () => {
  syncChanges.mockImplementationOnce(async () => {
    times(3, () => device.services.network.setOnline(true));
    return EMPTY_RESULT;
  });

  await device.syncAll();
  await jest.advanceTimersByTimeAsync(0);

  expect(syncChanges).toHaveBeenCalledTimes(2);
});

it('leaves no timer when stopped during a request that fails', async () => {
  await updateBox(device, { notes: 'debounced' });
  syncChanges.mockImplementationOnce(async () => {
    device.app.engine.stopSyncing();
    return UNREACHABLE_RESULT;
  });

  await device.syncAll();

  expect(jest.getTimerCount()).toBe(0);
});

it.each([
  [1, 1000, 2000],
  [3, 4000, 8000],
  [2000, 60_000, 120_000],
])('randomizes the delay after %i failures from %i to %i ms', (failureCount, minimum, maximum) => {
  const delays = times(100, () => calculateRetryDelay(failureCount, 120_000));

  expect(Math.min(...delays)).toBeGreaterThanOrEqual(minimum);
  expect(Math.max(...delays)).toBeLessThanOrEqual(maximum);
  expect(new Set(delays).size).toBeGreaterThan(1);
});
