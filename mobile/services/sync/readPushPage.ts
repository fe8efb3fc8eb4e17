import { MAX_SYNC_BODY_BYTES, MAX_SYNC_CHANGE_COUNT, type Change } from '@boxturtle/domain';
import type { RecordStore } from '../../repositories/recordStore';
import { listPendingChanges } from '../../repositories/syncPush';

/** A quarter of the server's limit, so that a page uploads within the timeout on a slow link. */
const MAX_PAGE_BYTES = MAX_SYNC_BODY_BYTES / 4;

export interface PushPage {
  changes: Change[];
  /** Pending changes that fit in no page. */
  oversizedChanges: Change[];
  hasMore: boolean;
}

/** Returns the oldest pending changes that fit in one request. */
export async function readPushPage(recordStore: RecordStore): Promise<PushPage> {
  const pendingChanges = await recordStore.runQuery((database) =>
    listPendingChanges(database, MAX_SYNC_CHANGE_COUNT),
  );
  const encoder = new TextEncoder();
  const changes: Change[] = [];
  const oversizedChanges: Change[] = [];
  let pageByteCount = 0;
  for (const change of pendingChanges) {
    const byteCount = encoder.encode(JSON.stringify(change)).length;
    if (byteCount > MAX_PAGE_BYTES) {
      oversizedChanges.push(change);
      continue;
    }
    pageByteCount += byteCount;
    if (pageByteCount > MAX_PAGE_BYTES) return { changes, oversizedChanges, hasMore: true };
    changes.push(change);
  }
  return { changes, oversizedChanges, hasMore: pendingChanges.length === MAX_SYNC_CHANGE_COUNT };
}
