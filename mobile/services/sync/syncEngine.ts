import debounce from 'lodash/debounce';
import type { Network } from '../network/network';
import { PhotoSynchronizer } from './photoSynchronizer';
import { requeueSkippedItems } from './requeueSkippedItems';
import { RetryingJob } from './retryingJob';
import type { SyncContext } from './syncContext';
import { syncRecords } from './syncRecords';
import { classifySyncError, SyncStatusStore, type SyncFailure } from './syncStatus';

const EDIT_DEBOUNCE_MS = 1_000;
const MAX_EDIT_DELAY_MS = 5_000;
const POLL_INTERVAL_MS = 20_000;

/** Decides when to sync. Records and photos are separate jobs, so a photo never delays an edit. */
export class SyncEngine {
  readonly statusStore = new SyncStatusStore();
  private readonly recordJob = new RetryingJob(() => this.attemptRecordSync());
  private readonly photoJob = new RetryingJob(() => this.attemptPhotoSync());
  private readonly photoSynchronizer: PhotoSynchronizer;
  private readonly scheduleEditSync = debounce(
    () => this.recordJob.runUnlessBackingOff(),
    EDIT_DEBOUNCE_MS,
    { maxWait: MAX_EDIT_DELAY_MS },
  );
  private shouldRequeueSkippedItems = true;
  private isStopped = false;
  private cleanupCallbacks: (() => void)[] = [];

  constructor(
    private readonly context: SyncContext,
    onPhotoDownload: () => void,
  ) {
    this.photoSynchronizer = new PhotoSynchronizer(context, {
      onProgress: (photoProgress) => this.statusStore.updateStatus({ photoProgress }),
      onDownload: onPhotoDownload,
    });
  }

  /** Syncs at once, and then after edits, on reconnect and periodically. */
  startSyncing(network: Network): void {
    this.isStopped = false;
    const pollTimer = setInterval(() => this.recordJob.runUnlessBackingOff(), POLL_INTERVAL_MS);
    this.cleanupCallbacks = [
      () => clearInterval(pollTimer),
      this.context.recordStore.subscribeToCommits((savedRows) => {
        if (savedRows.some((row) => row.pending)) this.scheduleEditSync();
      }),
      network.subscribeToConnectivity((isOnline) => {
        if (isOnline) void this.syncAll();
      }),
    ];
    void this.syncAll();
  }

  stopSyncing(): void {
    this.isStopped = true;
    this.cleanupCallbacks.forEach((cleanUp) => cleanUp());
    this.scheduleEditSync.cancel();
    this.resetBackoff();
  }

  /** Ends any backoff, then syncs records and photos. Failures go to `statusStore`. */
  async syncAll(): Promise<void> {
    this.resetBackoff();
    await this.recordJob.runNow();
    await this.photoJob.waitUntilIdle();
  }

  /** For "Sync now": also retries skipped items. Resolves without waiting for the photos. */
  async retryAll(): Promise<void> {
    this.shouldRequeueSkippedItems = true;
    this.photoSynchronizer.resetDelays();
    this.resetBackoff();
    await this.recordJob.runNow();
  }

  /** Ends the debounce delay; timers do not fire while the app is in the background. */
  flushEdits(): void {
    this.scheduleEditSync.flush();
  }

  private resetBackoff(): void {
    this.recordJob.resetBackoff();
    this.photoJob.resetBackoff();
  }

  private async attemptRecordSync(): Promise<boolean> {
    const recordFailure = await this.captureFailure(async () => {
      if (this.shouldRequeueSkippedItems) await requeueSkippedItems(this.context);
      this.shouldRequeueSkippedItems = false;
      await syncRecords(this.context);
      this.photoJob.runUnlessBackingOff();
    });
    this.statusStore.updateStatus({ recordFailure });
    return recordFailure === null;
  }

  private async attemptPhotoSync(): Promise<boolean> {
    const photoFailure = await this.captureFailure(() => this.photoSynchronizer.transferPhotos());
    this.statusStore.updateStatus({ photoFailure, photoProgress: null });
    return photoFailure === null;
  }

  private async captureFailure(operation: () => Promise<void>): Promise<SyncFailure | null> {
    try {
      if (!this.isStopped) await operation();
      return null;
    } catch (error) {
      // An attempt that outlives the engine fails on the closed database or the removed token.
      if (this.isStopped) return null;
      const failure = classifySyncError(error);
      if (failure === 'device') console.error(error);
      return failure;
    }
  }
}
