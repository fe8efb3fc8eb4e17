import {
  getRecordKey,
  type Change,
  type RejectionReason,
  type SyncResponse,
} from '@boxturtle/domain';
import type { RecordStore } from '../../repositories/recordStore';
import { applyRemoteChanges } from '../../repositories/syncPull';
import { acknowledgeChanges, saveRejections } from '../../repositories/syncPush';
import type { Rejection } from '../../repositories/syncSchema';
import type { PushPage } from './readPushPage';

function createRejection(change: Change, reason: RejectionReason): Rejection {
  return { recordType: change.recordType, id: change.id, updatedAt: change.updatedAt, reason };
}

/** Records the outcome of pushing `page` and stores the pulled changes, in one transaction. */
export async function applySyncResponse(
  recordStore: RecordStore,
  page: PushPage,
  response: SyncResponse,
): Promise<void> {
  const reasonsByKey = new Map(
    response.rejectedChanges.map((change) => [getRecordKey(change), change.reason]),
  );
  const acceptedChanges: Change[] = [];
  const rejections = page.oversizedChanges.map((change) => createRejection(change, 'tooLarge'));
  for (const change of page.changes) {
    const reason = reasonsByKey.get(getRecordKey(change));
    if (reason) rejections.push(createRejection(change, reason));
    else acceptedChanges.push(change);
  }
  if (acceptedChanges.length + rejections.length + response.changes.length === 0) return;

  await recordStore.runTransaction(async (transaction) => {
    await acknowledgeChanges(transaction.database, acceptedChanges);
    await saveRejections(transaction.database, rejections);
    await applyRemoteChanges(transaction, response.changes);
  });
}
