import {
  buildCustomTask,
  buildMove,
  buildRoom,
  buildTaskRecord,
} from '../../../dev/samples/recordBuilders';
import { generateTasks } from '../generateTasks';

const apartmentMove = buildMove({ movingDate: '2027-03-01' });
const houseMove = { ...apartmentMove, moveType: 'house' };
const houseOnlyTask = generateTasks(houseMove, [], []).find(
  (task) => !task.template.moveTypes.includes('apartment'),
);

function findTask(id, { move = apartmentMove, rooms = [], records = [] } = {}) {
  return generateTasks(move, rooms, records).find((task) => task.id === id);
}

function listPackingTasks(rooms, records = []) {
  return generateTasks(apartmentMove, rooms, records).filter((task) => task.roomId !== null);
}

describe('due dates', () => {
  it.each([
    [8, 0, '2027-01-04'],
    [1, 6, '2027-02-28'],
    [0, 0, '2027-03-01'],
    [-1, 1, '2027-03-02'],
  ])('schedules weekOffset %i, dayInWeek %i on %s', (weekOffset, dayInWeek, dueDate) => {
    const tasks = generateTasks(apartmentMove, [], []);

    const task = tasks.find(
      ({ template }) => template.weekOffset === weekOffset && template.dayInWeek === dayInWeek,
    );

    expect(task).toMatchObject({ dueDate, weekOffset });
  });

  it('keeps the gap between a custom task and a changed moving date', () => {
    const record = buildCustomTask({ dayOffset: -10 });
    const move = { ...apartmentMove, movingDate: '2027-03-15' };

    expect(findTask(record.id, { move, records: [record] }).dueDate).toBe('2027-03-05');
  });

  it('lists a custom task more than 56 days out under week 8', () => {
    const record = buildCustomTask({ dayOffset: -90 });

    expect(findTask(record.id, { records: [record] }).weekOffset).toBe(8);
  });

  it.each([
    ['2027-01-01T00:00:00.000Z', -3],
    ['2027-01-03T00:00:00.000Z', -10],
  ])(
    'applies the later schedule when the task was scheduled at %s',
    (scheduledAt, expectedDayOffset) => {
      const record = buildCustomTask({ dayOffset: -10, scheduledAt });
      const taskSchedules = {
        [record.id]: { dayOffset: -3, scheduledAt: '2027-01-02T00:00:00.000Z' },
      };

      const task = findTask(record.id, {
        move: { ...apartmentMove, taskSchedules },
        records: [record],
      });

      expect(task.dayOffset).toBe(expectedDayOffset);
    },
  );
});

describe('a change of move type', () => {
  it('removes an open task that no longer applies', () => {
    const records = [buildTaskRecord(houseOnlyTask, { notes: 'Call back' })];

    expect(findTask(houseOnlyTask.id, { records })).toBeUndefined();
  });

  it('keeps a done task that no longer applies, with its advice', () => {
    const records = [buildTaskRecord(houseOnlyTask, { done: true })];

    expect(findTask(houseOnlyTask.id, { records })).toMatchObject({
      done: true,
      why: houseOnlyTask.why,
    });
  });
});

describe('packing tasks', () => {
  it.each([
    ['Living Room', 'Pack the living room'],
    ['TV room', 'Pack the TV room'],
    ['Mia’s room', 'Pack Mia’s room'],
    ['Bedroom 2', 'Pack Bedroom 2'],
    ['$& nook', 'Pack the $& nook'],
  ])('titles the task of room %p', (name, expectedTitle) => {
    expect(listPackingTasks([buildRoom({ name, roomType: 'other' })])[0].title).toBe(expectedTitle);
  });

  it('generates one for each of two bedrooms', () => {
    expect(
      listPackingTasks([buildRoom({ roomType: 'bedroom' }), buildRoom({ roomType: 'bedroom' })]),
    ).toHaveLength(2);
  });

  it('generates none for a destination-only room', () => {
    expect(listPackingTasks([buildRoom({ isOrigin: false })])).toEqual([]);
  });

  it('schedules the garage before the kitchen', () => {
    const tasks = listPackingTasks([
      buildRoom({ roomType: 'kitchen' }),
      buildRoom({ roomType: 'garage' }),
    ]);

    expect(tasks.map((task) => task.template.roomType)).toEqual(['garage', 'kitchen']);
  });

  it('keeps the notes when the room type changes', () => {
    const room = buildRoom({ roomType: 'other' });
    const records = [buildTaskRecord(listPackingTasks([room])[0], { notes: 'Shelf first' })];

    expect(listPackingTasks([{ ...room, roomType: 'garage' }], records)).toMatchObject([
      { notes: 'Shelf first' },
    ]);
  });
});
