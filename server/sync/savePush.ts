import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import type { User } from '../auth/users';
import { defineQuery, type QueryExecutor } from '../database/database';
import { pushes, records, users } from '../database/schema';
import type { Cursor } from './cursor';
import { isRecordId } from './recordId';
import type { ConflictResolution } from './resolveConflicts';

/** Writes `records`, `pushes` and `users` in one round trip. */
const getSaveQuery = defineQuery((executor) => {
  const userId = sql`${sql.placeholder('userId')}::uuid`;
  const pushId = sql`${sql.placeholder('pushId')}::uuid`;
  const now = sql`${sql.placeholder('now')}::timestamptz`;
  // One JSON parameter replaces up to 5,500 scalar ones. Columns are in the order of schema.ts.
  const selectRows = sql`
    select ${userId}, ${now}, * from json_to_recordset(${sql.placeholder('rowsJson')}) as changes (
      "recordType" text, id text, "updatedAt" text, deleted boolean, data text,
      version bigint, "byteCount" integer, "moveId" text, "boxId" text
    )`;
  const recordUpsert = executor
    .insert(records)
    .select(selectRows)
    .onConflictDoUpdate({
      target: [records.userId, records.id, records.recordType],
      set: {
        storedAt: sql`excluded.stored_at`,
        updatedAt: sql`excluded.updated_at`,
        deleted: sql`excluded.deleted`,
        data: sql`excluded.data`,
        version: sql`excluded.version`,
        byteCount: sql`excluded.byte_count`,
        moveId: sql`excluded.move_id`,
        boxId: sql`excluded.box_id`,
      },
    });
  const pushInsert = executor.insert(pushes).values({ userId, id: pushId, createdAt: now });
  return executor
    .with(
      executor.$with('record_upsert').as(recordUpsert),
      executor.$with('push_insert').as(pushInsert),
    )
    .update(users)
    .set({
      latestPushId: pushId,
      syncVersion: sql`${sql.placeholder('version')}`,
      recordCount: sql`${users.recordCount} + ${sql.placeholder('newRecordCount')}`,
    })
    .where(eq(users.id, userId))
    .prepare('save_push');
});

/**
 * Stores `acceptedChanges` with the next versions of `user`, whose row `transaction` has locked.
 * Returns the cursor that follows them.
 */
export async function savePush(
  transaction: QueryExecutor,
  user: User,
  { acceptedChanges, newRecordCount }: ConflictResolution,
  now: Date,
): Promise<Cursor> {
  const rows = acceptedChanges.map((change, index) => ({
    ...change,
    data: JSON.stringify(change.data),
    version: user.syncVersion + index + 1,
    byteCount: Buffer.byteLength(JSON.stringify(change)),
    moveId: isRecordId(change.data.moveId) ? change.data.moveId : null,
    boxId: isRecordId(change.data.boxId) ? change.data.boxId : null,
  }));
  const cursor = { version: user.syncVersion + rows.length, pushId: randomUUID() };
  await getSaveQuery(transaction).execute({
    ...cursor,
    userId: user.id,
    rowsJson: JSON.stringify(rows),
    newRecordCount,
    now,
  });
  return cursor;
}
