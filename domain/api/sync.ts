import type { Change } from '../records';

export const MAX_SYNC_CHANGE_COUNT = 500;
export const MAX_SYNC_BODY_BYTES = 2 * 1024 * 1024;
/** Limit on `Change.data` as JSON. Fits a full box of decomposed text, at 9 bytes a character. */
export const MAX_RECORD_DATA_BYTES = 256 * 1024;
export const MAX_PHOTO_BYTES = 2 * 1024 * 1024;

export interface SyncRequest {
  cursor: string | null;
  changes: Change[];
}

export type RejectionReason = 'accountFull' | 'tooLarge' | 'invalid';

export interface RejectedChange {
  recordType: string;
  id: string;
  reason: RejectionReason;
  /** Names the violated rule; not for display. */
  message: string;
}

export interface SyncResponse {
  cursor: string;
  changes: Change[];
  hasMore: boolean;
  rejectedChanges: RejectedChange[];
}
