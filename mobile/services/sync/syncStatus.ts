import isEqual from 'lodash/isEqual';
import { ApiFailureError } from '../api/apiResult';
import type { PhotoProgress } from './photoSynchronizer';

/** `device` covers every error that is not a failed request, such as a full disk. */
export type SyncFailure = 'network' | 'server' | 'device';

export interface SyncStatus {
  /** Each failure is that of the latest attempt. */
  recordFailure: SyncFailure | null;
  photoFailure: SyncFailure | null;
  /** Null while no photo is in transfer. */
  photoProgress: PhotoProgress | null;
}

export function classifySyncError(error: unknown): SyncFailure {
  if (!(error instanceof ApiFailureError)) return 'device';
  const { kind } = error.failure;
  return kind === 'unreachable' || kind === 'timeout' ? 'network' : 'server';
}

export class SyncStatusStore {
  private status: SyncStatus = { recordFailure: null, photoFailure: null, photoProgress: null };
  private readonly listeners = new Set<() => void>();

  readonly getStatus = (): SyncStatus => this.status;

  /** Returns the unsubscribe function. */
  readonly subscribeToChanges = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  updateStatus(fields: Partial<SyncStatus>): void {
    const status = { ...this.status, ...fields };
    if (isEqual(status, this.status)) return;
    this.status = status;
    this.listeners.forEach((listener) => listener());
  }
}
