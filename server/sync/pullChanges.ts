import {
  MAX_SYNC_BODY_BYTES,
  MAX_SYNC_CHANGE_COUNT,
  type RejectedChange,
  type SyncResponse,
} from '@boxturtle/domain';
import type { QueryExecutor } from '../database/database';
import { formatCursor, type Cursor } from './cursor';
import type { PushResult } from './pushChanges';
import { listRecords, type StoredRecord } from './recordQueries';

/** An upper bound on the size of a response whose two arrays are empty. */
const ENVELOPE_BYTES = 256;

function getVersions(records: StoredRecord[]): number[] {
  return records.map((record) => record.version);
}

/** Returns how many leading `records` fit in one response beside `rejectedChanges`. */
function calculatePageSize(records: StoredRecord[], rejectedChanges: RejectedChange[]): number {
  let byteCount = ENVELOPE_BYTES + Buffer.byteLength(JSON.stringify(rejectedChanges));
  for (const [index, record] of records.entries()) {
    byteCount += record.byteCount + ','.length;
    if (index === MAX_SYNC_CHANGE_COUNT || byteCount > MAX_SYNC_BODY_BYTES) return index;
  }
  return records.length;
}

/**
 * Builds the response: the records that won against `push`, then those written after `cursor` by
 * other requests. The next cursor precedes every record that did not fit.
 */
export async function pullChanges(
  executor: QueryExecutor,
  userId: string,
  cursor: Cursor,
  push: PushResult,
): Promise<SyncResponse> {
  const { previousVersion, latestCursor, winningRecords, identicalRecords, rejectedChanges } = push;
  const remoteRecords = await listRecords(executor, userId, {
    afterVersion: cursor.version,
    throughVersion: previousVersion,
    excludedVersions: getVersions([...winningRecords, ...identicalRecords]),
  });
  const records = [...winningRecords, ...remoteRecords];
  const pageSize = calculatePageSize(records, rejectedChanges);
  const omittedVersions = getVersions(records.slice(pageSize));
  const hasMore = omittedVersions.length > 0;
  const version = hasMore ? Math.min(...omittedVersions) - 1 : latestCursor.version;
  return {
    cursor: formatCursor({ version, pushId: latestCursor.pushId }),
    changes: records.slice(0, pageSize).map((record) => record.change),
    hasMore,
    rejectedChanges,
  };
}
