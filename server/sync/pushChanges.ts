import { randomUUID } from 'node:crypto';
import type { Change } from '@boxturtle/domain';
import { eq } from 'drizzle-orm';
import { getUser, lockUser, type User } from '../auth/users';
import { runTransaction, type QueryExecutor } from '../database/database';
import { pushes, users } from '../database/schema';
import type { ServerContext } from '../serverContext';
import { assertCursorIsKnown, type Cursor } from './cursor';
import { findRecords, saveRecords } from './recordQueries';
import {
  createEmptyResolution,
  deduplicateChanges,
  resolveConflicts,
  type ConflictResolution,
} from './resolveConflicts';

export interface PushResult extends ConflictResolution {
  /** The user's `syncVersion` before this push. */
  previousVersion: number;
  /** The cursor of a device that has every record, those of this push included. */
  latestCursor: Cursor;
}

function getLatestCursor(user: User): Cursor {
  return { version: user.syncVersion, pushId: user.latestPushId };
}

/** Writes the accepted changes and returns the latest cursor. `user` must be locked. */
async function savePush(
  transaction: QueryExecutor,
  user: User,
  { acceptedChanges, newRecordCount }: ConflictResolution,
  now: Date,
): Promise<Cursor> {
  if (acceptedChanges.length === 0) return getLatestCursor(user);
  const pushId = randomUUID();
  const version = user.syncVersion + acceptedChanges.length;
  const recordCount = user.recordCount + newRecordCount;
  await saveRecords(transaction, user.id, acceptedChanges, user.syncVersion + 1, now);
  await transaction.insert(pushes).values({ userId: user.id, id: pushId, createdAt: now });
  await transaction
    .update(users)
    .set({ syncVersion: version, latestPushId: pushId, recordCount })
    .where(eq(users.id, user.id));
  return { version, pushId };
}

/**
 * Validates `cursor` and stores the changes that win. The user's row lock makes versions commit in
 * ascending order, so a pull never skips a push that commits late. An empty push takes no lock.
 */
export async function pushChanges(
  { database, limits, getNow }: ServerContext,
  userId: string,
  cursor: Cursor,
  changes: Change[],
): Promise<PushResult> {
  if (changes.length === 0) {
    const user = await getUser(database, userId);
    await assertCursorIsKnown(database, user, cursor);
    const resolution = createEmptyResolution();
    return {
      ...resolution,
      previousVersion: user.syncVersion,
      latestCursor: getLatestCursor(user),
    };
  }

  const uniqueChanges = deduplicateChanges(changes);
  return runTransaction(database, async (transaction) => {
    const user = await lockUser(transaction, userId);
    await assertCursorIsKnown(transaction, user, cursor);
    const storedRecords = await findRecords(transaction, userId, uniqueChanges);
    const maxNewRecordCount = limits.recordsPerUser - user.recordCount;
    const resolution = resolveConflicts(uniqueChanges, storedRecords, maxNewRecordCount);
    const latestCursor = await savePush(transaction, user, resolution, getNow());
    return { ...resolution, previousVersion: user.syncVersion, latestCursor };
  });
}
