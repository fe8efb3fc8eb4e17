import type { RecordType } from '@boxturtle/domain';
import { and, eq, lte, notExists, type Column, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { QueryExecutor } from '../database/database';
import { photos, records } from '../database/schema';
import { addMilliseconds, DAY_MS } from '../time';

const PHOTO_RETENTION_MS = 30 * DAY_MS;

/**
 * Deletes each photo whose `boxPhoto` record, box or move has been deleted for 30 days by the
 * server's clock, and each photo that has no record 30 days after its upload.
 */
export async function deleteExpiredPhotos(executor: QueryExecutor, now: Date): Promise<void> {
  const cutoff = addMilliseconds(now, -PHOTO_RETENTION_MS);
  const photoRecord = alias(records, 'photo_record');

  function isRecordRetained(recordType: RecordType, idColumn: Column): SQL {
    const isExpiredTombstone = and(
      eq(records.userId, photoRecord.userId),
      eq(records.recordType, recordType),
      eq(records.id, idColumn),
      eq(records.deleted, true),
      lte(records.storedAt, cutoff),
    );
    return notExists(executor.select().from(records).where(isExpiredTombstone));
  }

  const retainedPhotoRecord = executor
    .select()
    .from(photoRecord)
    .where(
      and(
        eq(photoRecord.userId, photos.userId),
        eq(photoRecord.recordType, 'boxPhoto'),
        eq(photoRecord.id, photos.id),
        isRecordRetained('boxPhoto', photoRecord.id),
        isRecordRetained('box', photoRecord.boxId),
        isRecordRetained('move', photoRecord.moveId),
      ),
    );
  await executor
    .delete(photos)
    .where(and(lte(photos.uploadedAt, cutoff), notExists(retainedPhotoRecord)));
}
