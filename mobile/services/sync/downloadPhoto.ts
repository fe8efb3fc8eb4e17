import { savePhotoTransfer } from '../../repositories/syncPhotos';
import { unwrapResult } from '../api/apiResult';
import { UnreadableImageError } from '../photos/photoStorage';
import type { SyncContext } from './syncContext';

/** Returns false when the server has no usable file, as before the other device's upload. */
export async function downloadPhoto(
  { transport, photoStorage, recordStore }: SyncContext,
  photoId: string,
): Promise<boolean> {
  const result = await transport.downloadPhoto(photoId);
  if (!result.ok && result.failure.kind === 'notFound') return false;

  try {
    await photoStorage.writePhoto(photoId, unwrapResult(result));
  } catch (error) {
    if (error instanceof UnreadableImageError) return false;
    throw error;
  }
  await recordStore.runTransaction(({ database }) =>
    savePhotoTransfer(database, { photoId, cloudAssetId: photoId }),
  );
  return true;
}
