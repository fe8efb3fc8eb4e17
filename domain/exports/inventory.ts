import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { listBoxRooms, type BoxDetails, type BoxRoom } from '../boxes';

export interface RoomInventory {
  room: BoxRoom;
  boxes: BoxDetails[];
}

export interface InventoryTotals {
  itemCount: number;
  fragileCount: number;
  photoCount: number;
}

/** Returns the rooms of `boxes` and `additionalRooms`, each once, in the move's room order. */
export function listRoomInventories(
  boxes: BoxDetails[],
  additionalRooms: BoxRoom[] = [],
): RoomInventory[] {
  const boxesByRoomId = groupBy(boxes, (box) => box.roomId);
  const emptyRooms = additionalRooms.filter((room) => !boxesByRoomId[room.id]);
  return sortBy([...listBoxRooms(boxes), ...emptyRooms], (room) => room.sortIndex).map((room) => ({
    room,
    boxes: boxesByRoomId[room.id] ?? [],
  }));
}

export function calculateInventoryTotals(boxes: BoxDetails[]): InventoryTotals {
  return {
    itemCount: sumBy(boxes, (box) => box.items.length),
    fragileCount: boxes.filter((box) => box.fragile).length,
    photoCount: sumBy(boxes, (box) => box.photos.length),
  };
}

/** Returns up to `maxCount` photo ids: the first photo of every box, then every second, and so on. */
export function selectInventoryPhotoIds(boxes: BoxDetails[], maxCount: number): string[] {
  const photos = boxes.flatMap((box) => box.photos.map(({ id }, index) => ({ id, index })));
  return sortBy(photos, (photo) => photo.index)
    .slice(0, maxCount)
    .map((photo) => photo.id);
}
