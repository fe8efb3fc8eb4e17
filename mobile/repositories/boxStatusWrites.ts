import type { Box, BoxStatus } from '@boxturtle/domain';
import type { Database } from './database';
import { findRecord } from './recordQueries';
import type { RecordWriter } from './recordWriter';

type BoxReference = Pick<Box, 'id' | 'moveId'>;

async function getBoxStatus(database: Database, boxId: string): Promise<BoxStatus> {
  const record = await findRecord(database, 'boxStatus', boxId);
  return record && !record.deleted ? record.status : 'packed';
}

export interface BoxStatusChange {
  previousStatus: BoxStatus;
  /** Equals `previousStatus` when nothing was written. */
  status: BoxStatus;
}

/** Maps the stored status to the new one, or to undefined to keep it. */
export type BoxStatusTransition = (storedStatus: BoxStatus) => BoxStatus | undefined;

/** Reads the status within the transaction, so that queued calls apply in sequence. */
export async function transitionBoxStatus(
  writer: RecordWriter,
  box: BoxReference,
  transition: BoxStatusTransition,
): Promise<BoxStatusChange> {
  const previousStatus = await getBoxStatus(writer.database, box.id);
  const status = transition(previousStatus) ?? previousStatus;
  if (status !== previousStatus) {
    const fields = { moveId: box.moveId, status, statusAt: writer.now.toISOString() };
    await writer.upsertRecord('boxStatus', box.id, fields, fields);
  }
  return { previousStatus, status };
}

/** Writes nothing when the stored status already equals `status`. */
export async function setBoxStatus(
  writer: RecordWriter,
  box: BoxReference,
  status: BoxStatus,
): Promise<void> {
  await transitionBoxStatus(writer, box, () => status);
}
