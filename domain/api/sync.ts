import type { Change } from '../records';

export const MAX_SYNC_CHANGE_COUNT = 500;
export const MAX_SYNC_BODY_BYTES = 2 * 1024 * 1024;
/** Limit on `Change.data` as JSON. Fits 200 items of 80 characters, each escaped to 6 bytes. */
export const MAX_RECORD_DATA_BYTES = 128 * 1024;
export const MAX_PHOTO_BYTES = 2 * 1024 * 1024;

export interface SyncRequest {
  cursor: string | null;
  changes: Change[];
}

export interface RejectedChange {
  recordType: string;
  id: string;
  reason: string;
}

export interface SyncResponse {
  cursor: string;
  changes: Change[];
  hasMore: boolean;
  rejectedChanges: RejectedChange[];
}
