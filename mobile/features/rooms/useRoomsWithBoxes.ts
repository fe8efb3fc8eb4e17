import type { Room } from '@boxturtle/domain';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { useAllRecords, useLazyRecords } from '../common/useRecords';

export interface RoomWithBoxes extends Room {
  boxIds: string[];
}

/** Includes a deleted room that a box still references. Undefined until the boxes have loaded. */
export function useRoomsWithBoxes(moveId: string): RoomWithBoxes[] | undefined {
  const allRooms = useAllRecords('room');
  const boxes = useLazyRecords('box', moveId);
  if (!boxes) return undefined;

  const boxesByRoomId = groupBy(boxes, (box) => box.roomId);
  return sortBy(allRooms, (room) => room.sortIndex)
    .map((room) => ({ ...room, boxIds: boxesByRoomId[room.id]?.map((box) => box.id) ?? [] }))
    .filter((room) => room.moveId === moveId && (!room.deleted || room.boxIds.length > 0));
}
