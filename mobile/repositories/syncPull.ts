import { getRecordKey, isNewerVersion, isValidChange, type Change } from '@boxturtle/domain';
import { sql } from 'drizzle-orm';
import chunk from 'lodash/chunk';
import partition from 'lodash/partition';
import type { Database } from './database';
import { convertChangeToRow } from './recordRows';
import type { Transaction } from './recordStore';
import { records } from './schema';
import { CHANGE_COLUMNS } from './syncPush';
import { quarantinedChanges } from './syncSchema';

const QUARANTINE_BATCH_SIZE = 500;

async function selectNewerChanges(database: Database, changes: Change[]): Promise<Change[]> {
  const keys = changes.map(({ recordType, id }) => [recordType, id]);
  const hasKey = sql`(${records.recordType}, ${records.id}) IN
    (SELECT value ->> 0, value ->> 1 FROM json_each(${JSON.stringify(keys)}))`;
  const storedChanges = await database.select(CHANGE_COLUMNS).from(records).where(hasKey);
  const storedChangesByKey = new Map(storedChanges.map((change) => [getRecordKey(change), change]));
  return changes.filter((change) => {
    const storedChange = storedChangesByKey.get(getRecordKey(change));
    return !storedChange || isNewerVersion(change, storedChange);
  });
}

/** Stores each of `changes` that is newer than the local version, or quarantines it if invalid. */
export async function applyRemoteChanges(
  { database, saveRows }: Transaction,
  changes: Change[],
): Promise<void> {
  if (changes.length === 0) return;
  const newerChanges = await selectNewerChanges(database, changes);
  const [validChanges, invalidChanges] = partition(newerChanges, isValidChange);
  await saveRows(validChanges.map((change) => convertChangeToRow(change, false)));
  if (invalidChanges.length > 0) await database.insert(quarantinedChanges).values(invalidChanges);
}

/** Applies the quarantined changes that an app update has made valid, and drops superseded ones. */
export async function reapplyQuarantinedChanges(transaction: Transaction): Promise<void> {
  const changes = await transaction.database.delete(quarantinedChanges).returning();
  for (const batch of chunk(changes, QUARANTINE_BATCH_SIZE)) {
    await applyRemoteChanges(transaction, batch);
  }
}
