import type { MoveDetails, MoveOptions } from '@boxturtle/domain';
import { findRecord } from './recordQueries';
import type { RecordWriter } from './recordWriter';

/** Creates the move and its rooms. A repeated call with the same `moveId` does nothing. */
export async function createMove(
  writer: RecordWriter,
  moveId: string,
  { household, rooms, ...fields }: MoveDetails & MoveOptions,
  createRoomId: () => string,
): Promise<void> {
  if (await findRecord(writer.database, 'move', moveId)) return;
  await writer.createRecord('move', moveId, {
    ...fields,
    ...household,
    taskSchedules: {},
    createdAt: writer.now.toISOString(),
  });
  for (const [sortIndex, room] of rooms.entries()) {
    await writer.createRecord('room', createRoomId(), { ...room, moveId, sortIndex });
  }
}
