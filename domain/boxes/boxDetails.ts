import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import type { BoxStatus, BoxStatusRecord } from '../moveDay/boxStatus';
import type { Room } from '../moves';
import type { Box, BoxPhoto } from './box';

export type BoxRoom = Pick<Room, 'id' | 'name' | 'color' | 'sortIndex'>;

export interface BoxDetails extends Box {
  room: BoxRoom;
  status: BoxStatus;
  /** Oldest first. */
  photos: BoxPhoto[];
  /** True when another box of the move has the same `number`. */
  hasDuplicateNumber: boolean;
}

/** Only `rooms` may contain deleted records. */
interface BoxRecords {
  boxes: Box[];
  rooms: Room[];
  statuses: BoxStatusRecord[];
  photos: BoxPhoto[];
}

/** Sync can deliver a box before the room with `roomId`. */
function createFallbackRoom(roomId: string): BoxRoom {
  return { id: roomId, name: 'Unknown room', color: 'gray', sortIndex: Number.MAX_SAFE_INTEGER };
}

/** Joins the records of one move and sorts the result by `number`. */
export function buildBoxDetails({ boxes, rooms, statuses, photos }: BoxRecords): BoxDetails[] {
  const roomsById = new Map(rooms.map((room) => [room.id, room]));
  const statusesByBoxId = new Map(statuses.map(({ id, status }) => [id, status]));
  const photosByBoxId = groupBy(sortBy(photos, 'createdAt', 'id'), 'boxId');
  const countsByNumber = countBy(boxes, 'number');

  return sortBy(boxes, 'number', 'id').map((box) => ({
    ...box,
    room: roomsById.get(box.roomId) ?? createFallbackRoom(box.roomId),
    status: statusesByBoxId.get(box.id) ?? 'packed',
    photos: photosByBoxId[box.id] ?? [],
    hasDuplicateNumber: countsByNumber[box.number] !== 1,
  }));
}

/** Returns the distinct rooms of `boxes`, in the move's room order. */
export function listBoxRooms(boxes: BoxDetails[]): BoxRoom[] {
  const roomsById = new Map(boxes.map(({ room }) => [room.id, room]));
  return sortBy([...roomsById.values()], 'sortIndex');
}
