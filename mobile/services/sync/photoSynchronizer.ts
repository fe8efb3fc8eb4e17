import partition from 'lodash/partition';
import { listUntransferredPhotos } from '../../repositories/syncPhotos';
import { calculateRetryDelay } from './calculateRetryDelay';
import { downloadPhoto } from './downloadPhoto';
import { requeueLostUploads } from './requeueLostUploads';
import type { SyncContext } from './syncContext';
import { uploadPhotos } from './uploadPhotos';

export interface PhotoProgress {
  direction: 'upload' | 'download';
  completedCount: number;
  totalCount: number;
}

interface PhotoListeners {
  onProgress(progress: PhotoProgress): void;
  onDownload(): void;
}

const MAX_DOWNLOAD_DELAY_MS = 30 * 60_000;
const RECONCILIATION_INTERVAL_MS = 60 * 60_000;

export class PhotoSynchronizer {
  /** The photos that the server did not have, by id. */
  private readonly downloadRetries = new Map<string, { failureCount: number; retryTime: number }>();
  private nextReconciliationTime = 0;

  constructor(
    private readonly context: SyncContext,
    private readonly listeners: PhotoListeners,
  ) {}

  /** Uploads the photos whose file is on this device, then downloads the others. */
  async transferPhotos(): Promise<void> {
    if (Date.now() >= this.nextReconciliationTime) {
      await requeueLostUploads(this.context);
      this.nextReconciliationTime = Date.now() + RECONCILIATION_INTERVAL_MS;
    }

    const photos = await this.context.recordStore.runQuery(listUntransferredPhotos);
    const photoIds = photos.filter((photo) => !photo.isRecordPending).map((photo) => photo.photoId);
    if (photoIds.length === 0) return;

    const storedIds = new Set(await this.context.photoStorage.listPhotoIds());
    const [uploadIds, downloadIds] = partition(photoIds, (photoId) => storedIds.has(photoId));
    await uploadPhotos(this.context, uploadIds, (completedCount) => {
      const totalCount = uploadIds.length;
      this.listeners.onProgress({ direction: 'upload', completedCount, totalCount });
    });
    await this.downloadPhotos(downloadIds.filter((photoId) => this.isDownloadDue(photoId)));
  }

  resetDelays(): void {
    this.nextReconciliationTime = 0;
    this.downloadRetries.clear();
  }

  private async downloadPhotos(photoIds: string[]): Promise<void> {
    const totalCount = photoIds.length;
    for (const [completedCount, photoId] of photoIds.entries()) {
      this.listeners.onProgress({ direction: 'download', completedCount, totalCount });
      if (await downloadPhoto(this.context, photoId)) this.listeners.onDownload();
      else this.deferDownload(photoId);
    }
  }

  private isDownloadDue(photoId: string): boolean {
    return Date.now() >= (this.downloadRetries.get(photoId)?.retryTime ?? 0);
  }

  private deferDownload(photoId: string): void {
    const failureCount = (this.downloadRetries.get(photoId)?.failureCount ?? 0) + 1;
    const retryTime = Date.now() + calculateRetryDelay(failureCount, MAX_DOWNLOAD_DELAY_MS);
    this.downloadRetries.set(photoId, { failureCount, retryTime });
  }
}
