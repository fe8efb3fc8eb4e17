import { findObsoletePhotoIds } from '@boxturtle/domain';
import { listRecords } from '../../repositories/recordQueries';
import type { RecordStore } from '../../repositories/recordStore';
import type { PhotoStorage } from '../../services/photos/photoStorage';

/** Never emptied: a record can be committed after the cleanup has read the records. */
const excludedPhotoIds = new Set<string>();

/** Protects the file of `photoId`, which has no record yet, until the process exits. */
export function excludeFromCleanup(photoId: string): void {
  excludedPhotoIds.add(photoId);
}

/** Deletes the files that a crash left without a record, and those past their retention time. */
export async function deleteObsoletePhotos(
  recordStore: RecordStore,
  photoStorage: PhotoStorage,
  now: Date,
): Promise<void> {
  // Files are listed first, because sync stores a record before it downloads the file.
  const fileIds = (await photoStorage.listPhotoIds()).filter((id) => !excludedPhotoIds.has(id));
  if (fileIds.length === 0) return;

  const filter = { includeDeleted: true };
  const photoRecords = await recordStore.runQuery(async (database) => ({
    photos: await listRecords(database, 'boxPhoto', filter),
    boxes: await listRecords(database, 'box', filter),
    moves: await listRecords(database, 'move', filter),
  }));
  for (const photoId of findObsoletePhotoIds(fileIds, photoRecords, now)) {
    await photoStorage.deletePhoto(photoId);
  }
}
