import { buildBox, buildRoom } from '../../../dev/samples/recordBuilders';
import { buildBoxDetails, listBoxRooms } from '../boxDetails';

const KITCHEN = buildRoom({ id: 'kitchen', name: 'Kitchen', sortIndex: 1 });

function buildDetails(boxOverrides, rooms = [KITCHEN]) {
  const boxes = boxOverrides.map((overrides) => buildBox({ roomId: 'kitchen', ...overrides }));
  return buildBoxDetails({ boxes, rooms, statuses: [], photos: [] });
}

it('sorts boxes numerically', () => {
  const boxes = buildDetails([{ number: 10 }, { number: 2 }]);

  expect(boxes.map(({ number }) => number)).toEqual([2, 10]);
});

it('flags only the boxes that share a number', () => {
  const boxes = buildDetails([{ number: 8 }, { number: 9 }, { number: 8 }]);

  expect(boxes.map((box) => box.hasDuplicateNumber)).toEqual([true, true, false]);
});

it('treats a box without a status record as packed', () => {
  expect(buildDetails([{}])).toMatchObject([{ status: 'packed' }]);
});

it.each([
  ['deleted', [{ ...KITCHEN, deleted: true }], 'Kitchen'],
  ['missing', [], 'Unknown room'],
])('names a %s room', (_description, rooms, expectedName) => {
  expect(buildDetails([{}], rooms)).toMatchObject([{ room: { name: expectedName } }]);
});

it('lists each used room once, by sortIndex', () => {
  const rooms = [KITCHEN, buildRoom({ id: 'attic', sortIndex: 0 }), buildRoom({ id: 'unused' })];
  const boxes = buildDetails([{ number: 1 }, { number: 2, roomId: 'attic' }, { number: 3 }], rooms);

  expect(listBoxRooms(boxes).map(({ id }) => id)).toEqual(['attic', 'kitchen']);
});
