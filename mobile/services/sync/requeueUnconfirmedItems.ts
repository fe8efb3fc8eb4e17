import { clearPendingParentTransfers, clearPhotoTransfers } from '../../repositories/syncPhotos';
import { markAllRecordsPending } from '../../repositories/syncPush';
import { getCursorSetting, getLastSyncedAtSetting, type SyncContext } from './syncContext';

/** The server keeps the photos of a deleted box or move for 30 days; this allows for clock skew. */
const MIN_PHOTO_RETENTION_MS = 25 * 24 * 60 * 60_000;

/** Queues again whatever the server once acknowledged and may no longer have. */
export async function requeueUnconfirmedItems(context: SyncContext): Promise<void> {
  const { recordStore, settingsStore, storageName } = context;
  const cursor = settingsStore.getValue(getCursorSetting(storageName));
  const lastSyncedAt = settingsStore.getValue(getLastSyncedAtSetting(storageName));

  if (cursor === null) {
    await recordStore.runTransaction(async ({ database }) => {
      await markAllRecordsPending(database);
      await clearPhotoTransfers(database);
    });
  } else if (lastSyncedAt && Date.now() - Date.parse(lastSyncedAt) > MIN_PHOTO_RETENTION_MS) {
    // A pending edit can restore a box or move that another device deleted that long ago.
    await recordStore.runTransaction(({ database }) => clearPendingParentTransfers(database));
  }
}
