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
