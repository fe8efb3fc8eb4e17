import { and, eq, lte } from 'drizzle-orm';
import type { User } from '../auth/users';
import type { QueryExecutor } from '../database/database';
import { pushes } from '../database/schema';
import { ApiError } from '../http/apiError';
import { addMilliseconds, DAY_MS } from '../time';

export interface Cursor {
  /** The device has every record up to this `records.version`. */
  version: number;
  /** The user's latest push when the cursor was issued; null before the first push. */
  pushId: string | null;
}

const INITIAL_CURSOR = '0';
const CURSOR_PATTERN = /^(\d{1,15}):([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/;
const PUSH_RETENTION_MS = 180 * DAY_MS;

function createCursorError(): ApiError {
  return new ApiError('cursor_invalid', 'cursor is unknown; resend all records with a null cursor');
}

export function formatCursor({ version, pushId }: Cursor): string {
  return pushId === null ? INITIAL_CURSOR : `${version}:${pushId}`;
}

export function parseCursor(text: string | null): Cursor {
  if (text === null || text === INITIAL_CURSOR) return { version: 0, pushId: null };
  const [, version, pushId] = CURSOR_PATTERN.exec(text) ?? [];
  if (!version || !pushId) throw createCursorError();
  return { version: Number(version), pushId };
}

/** Throws `cursor_invalid` when the database lacks `cursor.pushId`, as after a restore. */
export async function assertCursorIsKnown(
  executor: QueryExecutor,
  user: User,
  { version, pushId }: Cursor,
): Promise<void> {
  if (version > user.syncVersion) throw createCursorError();
  if (pushId === null || pushId === user.latestPushId) return;
  const matchesPush = and(eq(pushes.userId, user.id), eq(pushes.id, pushId));
  if ((await executor.$count(pushes, matchesPush)) === 0) throw createCursorError();
}

/** A device whose cursor names a deleted push performs one full sync. */
export async function deleteExpiredPushes(executor: QueryExecutor, now: Date): Promise<void> {
  const cutoff = addMilliseconds(now, -PUSH_RETENTION_MS);
  await executor.delete(pushes).where(lte(pushes.createdAt, cutoff));
}
