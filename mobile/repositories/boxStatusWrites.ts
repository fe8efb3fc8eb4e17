import type { Box, BoxStatus } from '@boxturtle/domain';
import type { Database } from './database';
import { findRecord } from './recordQueries';
import type { RecordWriter } from './recordWriter';

type BoxReference = Pick<Box, 'id' | 'moveId'>;

async function getBoxStatus(database: Database, boxId: string): Promise<BoxStatus> {
  const record = await findRecord(database, 'boxStatus', boxId);
  return record && !record.deleted ? record.status : 'packed';
}

/** Writes nothing when the stored status already equals `status`. */
export async function setBoxStatus(
  writer: RecordWriter,
  box: BoxReference,
  status: BoxStatus,
): Promise<void> {
  if (status === (await getBoxStatus(writer.database, box.id))) return;
  const fields = { moveId: box.moveId, status, statusAt: writer.now.toISOString() };
  await writer.upsertRecord('boxStatus', box.id, fields, fields);
}
