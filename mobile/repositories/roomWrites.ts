import type { RoomValues } from '@boxturtle/domain';
import { listRecords } from './recordQueries';
import type { RecordWriter } from './recordWriter';

/** Gives the room a `sortIndex` after every other room of `moveId`, including deleted ones. */
export async function createRoom(
  writer: RecordWriter,
  id: string,
  moveId: string,
  values: RoomValues,
): Promise<void> {
  const rooms = await listRecords(writer.database, 'room', { moveId, includeDeleted: true });
  const usedIndexes = rooms.filter((room) => room.id !== id).map((room) => room.sortIndex);
  const sortIndex = Math.max(-1, ...usedIndexes) + 1;
  await writer.createRecord('room', id, { ...values, moveId, sortIndex });
}

interface RoomDeletion {
  roomId: string;
  /** The boxes that the room had when the user deleted it. */
  boxIds: string[];
  /** Null when `boxIds` is empty. */
  destinationRoomId: string | null;
}

/** Skips a box that has since been deleted or assigned to a room other than `sourceRoomId`. */
async function reassignBoxes(
  writer: RecordWriter,
  boxIds: string[],
  sourceRoomId: string,
  targetRoomId: string,
): Promise<void> {
  for (const boxId of boxIds) {
    const box = await writer.getRecord('box', boxId);
    if (box.deleted || box.roomId !== sourceRoomId) continue;
    await writer.updateRecord('box', boxId, { roomId: targetRoomId });
  }
}

export async function deleteRoom(
  writer: RecordWriter,
  { roomId, boxIds, destinationRoomId }: RoomDeletion,
): Promise<void> {
  if (destinationRoomId !== null) await reassignBoxes(writer, boxIds, roomId, destinationRoomId);
  await writer.deleteRecord('room', roomId);
}

export async function restoreRoom(
  writer: RecordWriter,
  { roomId, boxIds, destinationRoomId }: RoomDeletion,
): Promise<void> {
  await writer.restoreRecord('room', roomId);
  if (destinationRoomId !== null) await reassignBoxes(writer, boxIds, destinationRoomId, roomId);
}
