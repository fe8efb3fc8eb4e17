import { getRecordKey, isNewerVersion, type Change, type RejectedChange } from '@boxturtle/domain';
import type { StoredRecord } from './recordQueries';

export interface ConflictResolution {
  acceptedChanges: Change[];
  /** How many of `acceptedChanges` have no stored record. */
  newRecordCount: number;
  rejectedChanges: RejectedChange[];
  /** Stored records that are newer than the pushed change. */
  winningRecords: StoredRecord[];
  /** Stored records that equal the pushed change, as after a retry. */
  identicalRecords: StoredRecord[];
}

export function createEmptyResolution(): ConflictResolution {
  return {
    acceptedChanges: [],
    newRecordCount: 0,
    rejectedChanges: [],
    winningRecords: [],
    identicalRecords: [],
  };
}

/** Keeps the newest version of each record that occurs more than once in `changes`. */
export function deduplicateChanges(changes: Change[]): Change[] {
  const changesByKey = new Map<string, Change>();
  for (const change of changes) {
    const key = getRecordKey(change);
    const previousChange = changesByKey.get(key);
    if (!previousChange || isNewerVersion(change, previousChange)) changesByKey.set(key, change);
  }
  return [...changesByKey.values()];
}

/** Classifies `changes`, which have distinct keys. Accepts at most `maxNewRecordCount` inserts. */
export function resolveConflicts(
  changes: Change[],
  storedRecords: StoredRecord[],
  maxNewRecordCount: number,
): ConflictResolution {
  const recordsByKey = new Map(
    storedRecords.map((record) => [getRecordKey(record.change), record]),
  );
  const resolution = createEmptyResolution();
  for (const change of changes) {
    const record = recordsByKey.get(getRecordKey(change));
    if (record) {
      if (isNewerVersion(change, record.change)) resolution.acceptedChanges.push(change);
      else if (isNewerVersion(record.change, change)) resolution.winningRecords.push(record);
      else resolution.identicalRecords.push(record);
    } else if (resolution.newRecordCount < maxNewRecordCount) {
      resolution.acceptedChanges.push(change);
      resolution.newRecordCount += 1;
    } else {
      const { recordType, id } = change;
      const message = 'the account has reached its record limit';
      resolution.rejectedChanges.push({ recordType, id, reason: 'accountFull', message });
    }
  }
  return resolution;
}
