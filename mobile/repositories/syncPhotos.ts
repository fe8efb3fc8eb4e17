import type { RecordType } from '@boxturtle/domain';
import { and, eq, exists, inArray, isNotNull, isNull, not, or, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import type { Database } from './database';
import { records } from './schema';
import { photoTransfers, type PhotoTransfer } from './syncSchema';

export interface UntransferredPhoto {
  photoId: string;
  /** True until the server has the `boxPhoto` record. */
  isRecordPending: boolean;
}

const parents = alias(records, 'parents');

/** Tests whether the box or the move of a `boxPhoto` row of `records` has `flag` set. */
function hasFlaggedParent(database: Database, flag: 'deleted' | 'pending'): SQL {
  function matchParent(recordType: RecordType, id: SQL): SQL {
    const condition = and(
      eq(parents.recordType, recordType),
      eq(parents.id, id),
      eq(parents[flag], true),
    );
    return exists(database.select({ id: parents.id }).from(parents).where(condition));
  }

  const hasFlaggedBox = matchParent('box', sql`${records.data} ->> 'boxId'`);
  const hasFlaggedMove = matchParent('move', sql`${records.moveId}`);
  return sql`(${hasFlaggedBox} OR ${hasFlaggedMove})`;
}

/** Leaves out deleted photos and the photos of a deleted box or move. */
export function listUntransferredPhotos(database: Database): Promise<UntransferredPhoto[]> {
  return database
    .select({ photoId: records.id, isRecordPending: records.pending })
    .from(records)
    .leftJoin(photoTransfers, eq(photoTransfers.photoId, records.id))
    .where(
      and(
        eq(records.recordType, 'boxPhoto'),
        eq(records.deleted, false),
        isNull(photoTransfers.photoId),
        not(hasFlaggedParent(database, 'deleted')),
      ),
    );
}

export async function savePhotoTransfer(
  database: Database,
  transfer: PhotoTransfer,
): Promise<void> {
  await database.insert(photoTransfers).values(transfer);
}

/** Queues again each rejected photo, and each photo whose id is not in `storedPhotoIds`. */
export async function clearIncompletePhotoTransfers(
  database: Database,
  storedPhotoIds: string[],
): Promise<void> {
  const isFileMissing = sql`${photoTransfers.photoId} NOT IN
    (SELECT value FROM json_each(${JSON.stringify(storedPhotoIds)}))`;
  await database
    .delete(photoTransfers)
    .where(or(isNotNull(photoTransfers.rejectionReason), isFileMissing));
}

export async function clearPhotoTransfers(database: Database): Promise<void> {
  await database.delete(photoTransfers);
}

/** Queues again the photos of each box and move that has a pending change. */
export async function clearPendingParentTransfers(database: Database): Promise<void> {
  const photoIds = database
    .select({ id: records.id })
    .from(records)
    .where(and(eq(records.recordType, 'boxPhoto'), hasFlaggedParent(database, 'pending')));
  await database.delete(photoTransfers).where(inArray(photoTransfers.photoId, photoIds));
}
