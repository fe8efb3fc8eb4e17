import difference from 'lodash/difference';
import { deletePhotoTransfers, listTransferredPhotoIds } from '../../repositories/syncPhotos';
import { unwrapResult } from '../api/apiResult';
import type { SyncContext } from './syncContext';

/**
 * Queues again the transferred photos that the server no longer has: it was restored from a
 * backup, or it freed the photos of a deleted box that an edit can still restore.
 */
export async function requeueLostUploads({ transport, recordStore }: SyncContext): Promise<void> {
  const transferredIds = await recordStore.runQuery(listTransferredPhotoIds);
  if (transferredIds.length === 0) return;

  const lostIds = difference(transferredIds, unwrapResult(await transport.listPhotos()).ids);
  await recordStore.runTransaction(({ database }) => deletePhotoTransfers(database, lostIds));
}
