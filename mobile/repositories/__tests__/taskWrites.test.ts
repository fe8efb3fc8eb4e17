import { addDays, generateTasks, MOVE_TYPES, ROOM_TYPES, TENURES } from '@boxturtle/domain';
import fc from 'fast-check';
import { buildMove, buildRoom, MOVE_ID } from '../../../dev/samples/recordBuilders';
import { rescheduleTask, saveOverdueTaskSchedules, updateTask } from '../taskWrites';
import { openTestStore } from './openTestStore';

const move = buildMove({ moveType: 'house' });
const room = buildRoom();

async function openTaskStore() {
  const store = await openTestStore({ move: [move], room: [room] });
  const readTasks = async () => {
    const [[storedMove], rooms, records] = await Promise.all(
      ['move', 'room', 'task'].map((type) => store.readRecords(type)),
    );
    return generateTasks(storedMove, rooms, records);
  };
  return { ...store, readTasks };
}

it.each([{ done: true }, { notes: 'Call back' }, { hidden: true }])(
  'keeps %o through house, apartment, house',
  async (edits) => {
    const { runWrite, readTasks } = await openTaskStore();
    const houseTask = (await readTasks()).find(
      (task) => !task.template.moveTypes.includes('apartment'),
    );
    await runWrite((writer) => updateTask(writer, houseTask, edits));

    await runWrite((writer) => writer.updateRecord('move', MOVE_ID, { moveType: 'apartment' }));
    await runWrite((writer) => writer.updateRecord('move', MOVE_ID, { moveType: 'house' }));

    expect((await readTasks()).find((task) => task.id === houseTask.id)).toMatchObject(edits);
  },
);

it('reschedules overdue tasks without writing a task row', async () => {
  const { runWrite, readTasks, readRecords } = await openTaskStore();
  const overdueTasks = (await readTasks()).slice(0, 20);

  await runWrite((writer) => saveOverdueTaskSchedules(writer, MOVE_ID, overdueTasks, 10));

  expect(await readRecords('task')).toEqual([]);
});

it('lets a single reschedule override an earlier bulk reschedule', async () => {
  const { runWrite, readTasks } = await openTaskStore();
  const [firstTask] = await readTasks();

  await runWrite(async (writer) => {
    await saveOverdueTaskSchedules(writer, MOVE_ID, [firstTask], 10);
    await rescheduleTask(writer, firstTask, -3);
  });

  expect((await readTasks()).find((task) => task.id === firstTask.id).dayOffset).toBe(-3);
});

const stepArbitrary = fc.record({
  moveFields: fc.record({
    movingDate: fc.nat(365).map((dayCount) => addDays('2027-01-08', dayCount)),
    moveType: fc.constantFrom(...MOVE_TYPES),
    hasKids: fc.boolean(),
    hasPets: fc.boolean(),
    hasVehicle: fc.boolean(),
    hiresMovers: fc.boolean(),
    originTenure: fc.constantFrom(...TENURES),
    destinationTenure: fc.constantFrom(...TENURES),
  }),
  roomFields: fc.record({
    name: fc.string(),
    roomType: fc.constantFrom(...ROOM_TYPES),
    isOrigin: fc.boolean(),
  }),
  isRoomDeleted: fc.boolean(),
  prefersPackingTask: fc.boolean(),
  taskIndex: fc.nat(),
  edits: fc.record({ done: fc.boolean(), notes: fc.string({ minLength: 1 }) }),
});

async function applyConfiguration(writer, { moveFields, roomFields, isRoomDeleted }) {
  await writer.updateRecord('move', MOVE_ID, moveFields);
  await writer.updateRecord('room', room.id, roomFields);
  if (isRoomDeleted) await writer.deleteRecord('room', room.id);
}

it('loses no done state or note over any sequence of date, type, option and room changes', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 2, maxLength: 8 }),
    async (steps) => {
      const { runWrite, readTasks } = await openTaskStore();
      const lastStepByTaskId = new Map();

      for (const step of steps) {
        await runWrite((writer) => applyConfiguration(writer, step));
        const tasks = (await readTasks()).filter((task) => task.isApplicable);
        const packingTask = tasks.find((task) => step.prefersPackingTask && task.roomId !== null);
        const editedTask = packingTask ?? tasks[step.taskIndex % tasks.length];
        await runWrite((writer) => updateTask(writer, editedTask, step.edits));
        lastStepByTaskId.set(editedTask.id, step);
      }

      for (const [taskId, step] of lastStepByTaskId) {
        // A done task is listed in any configuration; an open one, where it applies.
        if (!step.edits.done) await runWrite((writer) => applyConfiguration(writer, step));
        expect((await readTasks()).find((task) => task.id === taskId)).toMatchObject(step.edits);
      }
    },
  );

  await fc.assert(property, { seed: 20270108, numRuns: 40 });
});
