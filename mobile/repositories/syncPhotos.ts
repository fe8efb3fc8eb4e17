import type { RecordType } from '@boxturtle/domain';
import { and, eq, exists, isNotNull, isNull, not, or, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import type { Database } from './database';
import { matchAnyValue } from './matchAnyValue';
import { records } from './schema';
import { photoTransfers, type PhotoTransfer } from './syncSchema';

interface UntransferredPhoto {
  photoId: string;
  /** True until the server has the `boxPhoto` record. */
  isRecordPending: boolean;
}

const parents = alias(records, 'parents');

/** Tests whether the box or the move of a `boxPhoto` row of `records` is deleted. */
function hasDeletedParent(database: Database): SQL {
  function matchParent(recordType: RecordType, id: SQL): SQL {
    const condition = and(
      eq(parents.recordType, recordType),
      eq(parents.id, id),
      eq(parents.deleted, true),
    );
    return exists(database.select({ id: parents.id }).from(parents).where(condition));
  }

  const hasDeletedBox = matchParent('box', sql`${records.data} ->> 'boxId'`);
  const hasDeletedMove = matchParent('move', sql`${records.moveId}`);
  return sql`(${hasDeletedBox} OR ${hasDeletedMove})`;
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
        not(hasDeletedParent(database)),
      ),
    );
}

export async function listTransferredPhotoIds(database: Database): Promise<string[]> {
  const rows = await database
    .select({ photoId: photoTransfers.photoId })
    .from(photoTransfers)
    .where(isNotNull(photoTransfers.cloudAssetId));
  return rows.map((row) => row.photoId);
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
  const isFileMissing = not(matchAnyValue(photoTransfers.photoId, storedPhotoIds));
  await database
    .delete(photoTransfers)
    .where(or(isNotNull(photoTransfers.rejectionReason), isFileMissing));
}

export async function clearPhotoTransfers(database: Database): Promise<void> {
  await database.delete(photoTransfers);
}

export async function deletePhotoTransfers(database: Database, photoIds: string[]): Promise<void> {
  await database.delete(photoTransfers).where(matchAnyValue(photoTransfers.photoId, photoIds));
}
