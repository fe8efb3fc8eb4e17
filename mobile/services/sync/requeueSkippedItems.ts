import { clearIncompletePhotoTransfers } from '../../repositories/syncPhotos';
import { reapplyQuarantinedChanges } from '../../repositories/syncPull';
import { clearRejections } from '../../repositories/syncPush';
import type { SyncContext } from './syncContext';

/** Gives rejected changes, quarantined changes, and rejected or lost photo files another attempt. */
export async function requeueSkippedItems({
  recordStore,
  photoStorage,
}: SyncContext): Promise<void> {
  const storedPhotoIds = await photoStorage.listPhotoIds();
  await recordStore.runTransaction(async (transaction) => {
    await clearRejections(transaction.database);
    await clearIncompletePhotoTransfers(transaction.database, storedPhotoIds);
    await reapplyQuarantinedChanges(transaction);
  });
}
