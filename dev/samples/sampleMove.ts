import { generateTasks, getLocalInstant, type Cost, type Room } from '@boxturtle/domain';
import {
  buildBox,
  buildBoxStatus,
  buildCost,
  buildMove,
  buildRoom,
  buildTaskRecord,
  getDateFromToday,
  MOVE_ID,
} from './recordBuilders';
import type { RecordSet } from './seedRecords';

const SAMPLE_ROOMS: Pick<Room, 'name' | 'roomType' | 'color'>[] = [
  { name: 'Kitchen', roomType: 'kitchen', color: 'green' },
  { name: 'Bedroom', roomType: 'bedroom', color: 'violet' },
  { name: 'Office', roomType: 'office', color: 'blue' },
  { name: 'Living room', roomType: 'livingRoom', color: 'pink' },
  { name: 'Bathroom', roomType: 'bathroom', color: 'teal' },
];

const SAMPLE_BOXES: { roomType: Room['roomType']; items: string; fragile?: true }[] = [
  { roomType: 'kitchen', items: 'Plates, bowls, serving platter, gravy boat', fragile: true },
  { roomType: 'kitchen', items: 'Pans, lids, cast iron skillet, colander, baking sheets' },
  { roomType: 'bedroom', items: 'Winter coats, scarves, ski gloves, wool blanket' },
  { roomType: 'office', items: 'Monitor, cables, keyboard, desk lamp, webcam', fragile: true },
  { roomType: 'livingRoom', items: 'Books, photo albums, bookends' },
  { roomType: 'bathroom', items: 'Towels, bath mat, hair dryer, first aid kit' },
  { roomType: 'kitchen', items: 'coffee maker, grinder, mugs, filters' },
  { roomType: 'livingRoom', items: 'Board games, puzzles, playing cards' },
  { roomType: 'livingRoom', items: 'Picture frames, vase, coffee table books', fragile: true },
  { roomType: 'bedroom', items: 'Shoes, hiking boots, sandals' },
  { roomType: 'office', items: 'Tax files, printer paper, stapler, notebooks' },
  { roomType: 'kitchen', items: 'Wine glasses, tumblers, pitcher', fragile: true },
  { roomType: 'bedroom', items: 'Spare sheets, pillowcases, duvet' },
  { roomType: 'livingRoom', items: 'Holiday lights, ornaments, wrapping paper' },
];

const SAMPLE_COSTS: Partial<Cost>[] = [
  { title: 'Crew and truck', category: 'movers', estimatedCents: 80_000, paidCents: 20_000 },
  { title: 'Boxes and tape', category: 'supplies', estimatedCents: 12_000, paidCents: 14_850 },
  {
    title: 'Security deposit',
    category: 'deposits',
    estimatedCents: 160_000,
    paidCents: 160_000,
    refundable: true,
  },
  {
    title: 'Holding deposit',
    category: 'deposits',
    estimatedCents: 20_000,
    paidCents: 20_000,
    refundable: true,
    refunded: true,
  },
];

const OVERDUE_TASK_COUNT = 2;

/** Returns an apartment move 26 days from today, partly done, that fits the free limits. */
export function buildSampleMove(moveId = MOVE_ID): RecordSet {
  const move = buildMove({ id: moveId, movingDate: getDateFromToday(26) });
  const rooms = SAMPLE_ROOMS.map((room, sortIndex) =>
    buildRoom({ ...room, id: `${moveId}-${room.roomType}`, moveId, sortIndex }),
  );
  const pastDueTasks = generateTasks(move, rooms, []).filter(
    (task) => task.dueDate < getDateFromToday(0),
  );
  const overdueTasks = pastDueTasks
    .filter((task) => task.weekOffset === 5)
    .slice(-OVERDUE_TASK_COUNT);
  const boxes = SAMPLE_BOXES.map(({ roomType, items, fragile = false }, index) =>
    buildBox({
      id: `${moveId}-box-${index + 1}`,
      moveId,
      number: index + 1,
      roomId: `${moveId}-${roomType}`,
      items: items.split(', '),
      fragile,
    }),
  );
  return {
    move: [move],
    room: rooms,
    task: pastDueTasks
      .filter((task) => !overdueTasks.includes(task))
      .map((task) =>
        buildTaskRecord(task, {
          done: true,
          doneAt: getLocalInstant(task.dueDate, 0).toISOString(),
        }),
      ),
    box: boxes,
    boxStatus: boxes
      .slice(5)
      .map((box, index) => buildBoxStatus(box, index < 6 ? 'loaded' : 'unloaded')),
    cost: SAMPLE_COSTS.map((cost, index) =>
      buildCost({
        ...cost,
        id: `${moveId}-cost-${index + 1}`,
        moveId,
        date: getDateFromToday(-4 - index * 7),
      }),
    ),
  };
}
