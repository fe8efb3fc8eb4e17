import { listRoomInventories, selectInventoryPhotoIds } from '../inventory';

const KITCHEN = { id: 'kitchen', sortIndex: 0 };
const HALL = { id: 'hall', sortIndex: 1 };
const OFFICE = { id: 'office', sortIndex: 2 };
const OFFICE_BOX = { roomId: 'office', room: OFFICE };
const KITCHEN_BOX = { roomId: 'kitchen', room: KITCHEN };

it('groups boxes in room order', () => {
  expect(listRoomInventories([OFFICE_BOX, KITCHEN_BOX])).toEqual([
    { room: KITCHEN, boxes: [KITCHEN_BOX] },
    { room: OFFICE, boxes: [OFFICE_BOX] },
  ]);
});

it('lists each of additionalRooms once', () => {
  expect(listRoomInventories([OFFICE_BOX], [HALL, OFFICE])).toEqual([
    { room: HALL, boxes: [] },
    { room: OFFICE, boxes: [OFFICE_BOX] },
  ]);
});

it('selects the first photo of every box before any second photo', () => {
  const boxes = [
    { photos: [{ id: 'a1' }, { id: 'a2' }, { id: 'a3' }] },
    { photos: [{ id: 'b1' }] },
  ];

  expect(selectInventoryPhotoIds(boxes, 3)).toEqual(['a1', 'b1', 'a2']);
});
