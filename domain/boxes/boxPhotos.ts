import type { RecordMetadata } from '../records/recordMetadata';
import type { BoxPhoto } from './box';

export const MAX_PHOTO_COUNT = 5;

/** An edit on another device can still restore a deleted record within this time. */
const PHOTO_FILE_RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

/** A stored image file, with or without a record. */
export type PhotoFile = Pick<BoxPhoto, 'id' | 'width' | 'height' | 'bytes'>;

/** Each list includes deleted records. */
interface PhotoRecords {
  photos: BoxPhoto[];
  boxes: RecordMetadata[];
  moves: RecordMetadata[];
}

/** Returns the `fileIds` that have no record, or whose photo, box or move is past retention. */
export function findObsoletePhotoIds(
  fileIds: string[],
  { photos, boxes, moves }: PhotoRecords,
  now: Date,
): string[] {
  const isExpired = ({ deleted, updatedAt }: RecordMetadata): boolean =>
    deleted && now.getTime() - Date.parse(updatedAt) > PHOTO_FILE_RETENTION_MS;
  const expiredParentIds = new Set([...boxes, ...moves].filter(isExpired).map(({ id }) => id));
  const retainedIds = new Set(
    photos
      .filter((photo) => !isExpired(photo))
      .filter(({ boxId, moveId }) => !expiredParentIds.has(boxId) && !expiredParentIds.has(moveId))
      .map(({ id }) => id),
  );
  return fileIds.filter((fileId) => !retainedIds.has(fileId));
}
