import { MAX_PHOTO_BYTES, type ApiErrorCode, type RejectionReason } from '@boxturtle/domain';
import { savePhotoTransfer } from '../../repositories/syncPhotos';
import type { PhotoTransfer } from '../../repositories/syncSchema';
import { unwrapResult } from '../api/apiResult';
import type { SyncContext } from './syncContext';

function classifyErrorCode(code: ApiErrorCode | null): RejectionReason {
  return code === 'storage_limit_reached' ? 'accountFull' : 'invalid';
}

async function uploadPhoto(
  { transport, photoStorage }: SyncContext,
  photoId: string,
): Promise<PhotoTransfer> {
  const jpegBytes = await photoStorage.readPhoto(photoId, 'full');
  if (!jpegBytes) return { photoId, rejectionReason: 'invalid' };
  if (jpegBytes.length > MAX_PHOTO_BYTES) return { photoId, rejectionReason: 'tooLarge' };

  const result = await transport.uploadPhoto(photoId, jpegBytes);
  if (!result.ok && result.failure.kind === 'rejected') {
    return { photoId, rejectionReason: classifyErrorCode(result.failure.code) };
  }
  return { photoId, cloudAssetId: unwrapResult(result).id };
}

/** Writes no `boxPhoto` record, so an upload cannot restore a photo that was deleted meanwhile. */
export async function uploadPhotos(
  context: SyncContext,
  photoIds: string[],
  onProgress: (completedCount: number) => void,
): Promise<void> {
  let isAccountFull = false;
  for (const [index, photoId] of photoIds.entries()) {
    onProgress(index);
    const transfer: PhotoTransfer = isAccountFull
      ? { photoId, rejectionReason: 'accountFull' }
      : await uploadPhoto(context, photoId);
    isAccountFull = transfer.rejectionReason === 'accountFull';
    await context.recordStore.runTransaction(({ database }) =>
      savePhotoTransfer(database, transfer),
    );
  }
}
