import type { RecordType } from '@boxturtle/domain';
import { and, eq, isNotNull, isNull, notExists, or, sql, type SQL } from 'drizzle-orm';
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

/** Leaves out deleted photos and the photos of a deleted box or move. */
export function listUntransferredPhotos(database: Database): Promise<UntransferredPhoto[]> {
  function excludeDeletedParent(recordType: RecordType, id: SQL): SQL {
    const isDeletedParent = and(
      eq(parents.recordType, recordType),
      eq(parents.id, id),
      eq(parents.deleted, true),
    );
    return notExists(database.select({ id: parents.id }).from(parents).where(isDeletedParent));
  }

  return database
    .select({ photoId: records.id, isRecordPending: records.pending })
    .from(records)
    .leftJoin(photoTransfers, eq(photoTransfers.photoId, records.id))
    .where(
      and(
        eq(records.recordType, 'boxPhoto'),
        eq(records.deleted, false),
        isNull(photoTransfers.photoId),
        excludeDeletedParent('box', sql`${records.data} ->> 'boxId'`),
        excludeDeletedParent('move', sql`${records.moveId}`),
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
