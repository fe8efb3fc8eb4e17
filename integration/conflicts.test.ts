import { buildBoxDetails, generateTasks } from '@boxturtle/domain';
import { buildMove, getDateFromToday, MOVE_ID } from '../dev/samples/recordBuilders';
import { setBoxStatus } from '../mobile/repositories/boxStatusWrites';
import { saveOverdueTaskSchedules, setTasksDone } from '../mobile/repositories/taskWrites';
import { BOX, deleteRecord, updateBox } from './support/records';
import { setUpDevices, syncInOrder } from './support/setUpDevices';

const DAY_MS = 86_400_000;
const MOVE = buildMove({ movingDate: getDateFromToday(20) });
const TASKS = generateTasks(MOVE, [], []);
const OVERDUE_TASKS = TASKS.filter((task) => task.dueDate < getDateFromToday(0));

const { createSyncedPair } = setUpDevices();

function completeTask(device, task) {
  return device.runWrite((writer) => setTasksDone(writer, [task], true));
}

async function readTask(device, { id }) {
  const [move] = await device.readRecords('move');
  return generateTasks(move, [], await device.readRecords('task')).find((task) => task.id === id);
}

async function readBoxDetails(device) {
  const boxes = await device.readRecords('box');
  const statuses = await device.readRecords('boxStatus');
  return buildBoxDetails({ boxes, statuses, rooms: [], photos: [] });
}

it('shows a New Home Setup task as done on device B within one sync cycle', async () => {
  const [deviceA, deviceB] = await createSyncedPair({ move: [MOVE] });
  const task = TASKS.find(({ list }) => list === 'newHome');
  await completeTask(deviceA, task);

  await syncInOrder(deviceA, deviceB);

  expect(await readTask(deviceB, task)).toMatchObject({ done: true });
});

it('keeps both a new moving date and an earlier offline completion', async () => {
  const [deviceA, deviceB] = await createSyncedPair({ move: [MOVE] });
  const task = TASKS.find(({ dayOffset }) => dayOffset === 0);
  await completeTask(deviceB, task);
  await deviceA.runWrite((writer) =>
    writer.updateRecord('move', MOVE_ID, { movingDate: '2030-06-15' }),
  );

  await syncInOrder(deviceA, deviceB, deviceA);

  expect(await readTask(deviceA, task)).toMatchObject({ done: true, dueDate: '2030-06-15' });
  expect(await readTask(deviceB, task)).toMatchObject({ done: true, dueDate: '2030-06-15' });
});

it('keeps both a reschedule of all overdue tasks and an earlier offline completion', async () => {
  const [deviceA, deviceB] = await createSyncedPair({ move: [MOVE] });
  const [task] = OVERDUE_TASKS;
  await completeTask(deviceB, task);
  await deviceA.runWrite((writer) => saveOverdueTaskSchedules(writer, MOVE_ID, OVERDUE_TASKS, 20));

  await syncInOrder(deviceA, deviceB, deviceA);

  expect(await readTask(deviceA, task)).toMatchObject({ done: true, dueDate: getDateFromToday(0) });
  expect(await readTask(deviceB, task)).toMatchObject({ done: true, dueDate: getDateFromToday(0) });
});

it('keeps both a box status and items added to that box on another device', async () => {
  const [deviceA, deviceB] = await createSyncedPair({ box: [BOX] });
  await updateBox(deviceB, { items: ['kettle'] });
  await deviceA.runWrite((writer) => setBoxStatus(writer, BOX, 'loaded'));

  await syncInOrder(deviceA, deviceB, deviceA);

  expect(await readBoxDetails(deviceA)).toMatchObject([{ status: 'loaded', items: ['kettle'] }]);
  expect(await readBoxDetails(deviceB)).toMatchObject([{ status: 'loaded', items: ['kettle'] }]);
});

it('keeps a record deleted when a stale device pushes an older edit', async () => {
  const [deviceA, deviceB] = await createSyncedPair({ box: [BOX] });
  await updateBox(deviceB, { notes: 'stale' });
  await deleteRecord(deviceA, 'box', BOX.id);

  await syncInOrder(deviceA, deviceB, deviceA);

  expect(await deviceA.readRecords('box')).toEqual([]);
  expect(await deviceB.readRecords('box')).toEqual([]);
});

it('keeps an edit of a record from a device whose clock is a day fast', async () => {
  const [deviceA, deviceB] = await createSyncedPair({ box: [BOX] });
  deviceA.clockOffsetMs = DAY_MS;
  await updateBox(deviceA, { notes: 'from A' });
  await syncInOrder(deviceA, deviceB);

  await updateBox(deviceB, { notes: 'from B' });
  await syncInOrder(deviceB, deviceA);

  expect(await deviceA.readRecords('box')).toMatchObject([{ notes: 'from B' }]);
  expect(await deviceB.readRecords('box')).toMatchObject([{ notes: 'from B' }]);
});

it('keeps and flags two boxes that were both numbered 8 offline', async () => {
  const [deviceA, deviceB] = await createSyncedPair();
  await deviceA.seedRecords({ box: [{ ...BOX, id: 'box-a', number: 8 }] });
  await deviceB.seedRecords({ box: [{ ...BOX, id: 'box-b', number: 8 }] });

  await syncInOrder(deviceA, deviceB, deviceA);

  const expectedBoxes = [
    { id: 'box-a', number: 8, hasDuplicateNumber: true },
    { id: 'box-b', number: 8, hasDuplicateNumber: true },
  ];
  expect(await readBoxDetails(deviceA)).toMatchObject(expectedBoxes);
  expect(await readBoxDetails(deviceB)).toMatchObject(expectedBoxes);
});
