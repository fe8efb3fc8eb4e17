import type { Change } from '@boxturtle/domain';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Database } from './database';
import { records } from './schema';
import { rejectedChanges, type Rejection } from './syncSchema';

export const CHANGE_COLUMNS = {
  recordType: records.recordType,
  id: records.id,
  updatedAt: records.updatedAt,
  deleted: records.deleted,
  data: records.data,
};

/** Joins a record to the rejection of its current version. */
export const REJECTION_JOIN_CONDITION = and(
  eq(rejectedChanges.recordType, records.recordType),
  eq(rejectedChanges.id, records.id),
  eq(rejectedChanges.updatedAt, records.updatedAt),
);

/** Returns the oldest pending changes, without rejected versions. */
export function listPendingChanges(database: Database, maxCount: number): Promise<Change[]> {
  return database
    .select(CHANGE_COLUMNS)
    .from(records)
    .leftJoin(rejectedChanges, REJECTION_JOIN_CONDITION)
    .where(and(eq(records.pending, true), isNull(rejectedChanges.id)))
    .orderBy(sql`${records}.rowid`)
    .limit(maxCount);
}

/** Matches on `updatedAt`, so a record that was edited during the push stays pending. */
export async function acknowledgeChanges(database: Database, changes: Change[]): Promise<void> {
  if (changes.length === 0) return;
  const versions = changes.map(({ recordType, id, updatedAt }) => [recordType, id, updatedAt]);
  const isPushedVersion = sql`(${records.recordType}, ${records.id}, ${records.updatedAt}) IN
    (SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(${JSON.stringify(versions)}))`;
  await database.update(records).set({ pending: false }).where(isPushedVersion);
}

export async function saveRejections(database: Database, rejections: Rejection[]): Promise<void> {
  if (rejections.length > 0) await database.insert(rejectedChanges).values(rejections);
}

/** Returns the rejected versions to the push queue. */
export async function clearRejections(database: Database): Promise<void> {
  await database.delete(rejectedChanges);
}

export async function markAllRecordsPending(database: Database): Promise<void> {
  await database.update(records).set({ pending: true }).where(eq(records.pending, false));
}
