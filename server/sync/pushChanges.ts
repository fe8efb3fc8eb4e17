import type { Change } from '@boxturtle/domain';
import { getUser, lockUser, type User } from '../auth/users';
import { runTransaction } from '../database/database';
import type { ServerContext } from '../serverContext';
import { assertCursorIsKnown, type Cursor } from './cursor';
import { findRecords } from './recordQueries';
import {
  createEmptyResolution,
  deduplicateChanges,
  resolveConflicts,
  type ConflictResolution,
} from './resolveConflicts';
import { savePush } from './savePush';

export interface PushResult extends ConflictResolution {
  /** The user's `syncVersion` before this push. */
  previousVersion: number;
  /** The cursor of a device that has every record, those of this push included. */
  latestCursor: Cursor;
}

function getLatestCursor(user: User): Cursor {
  return { version: user.syncVersion, pushId: user.latestPushId };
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
    const latestCursor =
      resolution.acceptedChanges.length > 0
        ? await savePush(transaction, user, resolution, getNow())
        : getLatestCursor(user);
    return { ...resolution, previousVersion: user.syncVersion, latestCursor };
  });
}
