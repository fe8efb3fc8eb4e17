import { createHash, randomBytes } from 'node:crypto';
import { eq, lte, sql } from 'drizzle-orm';
import { defineQuery, type QueryExecutor } from '../database/database';
import { sessions } from '../database/schema';
import { addMilliseconds, DAY_MS } from '../time';

export type Session = typeof sessions.$inferSelect;

const TOKEN_BYTE_COUNT = 32;
const SESSION_IDLE_TIMEOUT_MS = 180 * DAY_MS;

const getSessionQuery = defineQuery((executor) =>
  executor
    .select()
    .from(sessions)
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('select_session'),
);

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

/** Returns the bearer token; only its hash is stored. */
export async function createSession(
  executor: QueryExecutor,
  userId: string,
  now: Date,
): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await executor.insert(sessions).values({ tokenHash: hashToken(token), userId, lastUsedAt: now });
  return token;
}

/** Returns the unexpired session of `token`, and updates its `lastUsedAt` at most once a day. */
export async function resumeSession(
  executor: QueryExecutor,
  token: string,
  now: Date,
): Promise<Session | undefined> {
  const tokenHash = hashToken(token);
  const [session] = await getSessionQuery(executor).execute({ tokenHash });
  if (!session) return undefined;

  const idleMs = now.getTime() - session.lastUsedAt.getTime();
  if (idleMs >= SESSION_IDLE_TIMEOUT_MS) return undefined;
  if (idleMs >= DAY_MS) {
    await executor
      .update(sessions)
      .set({ lastUsedAt: now })
      .where(eq(sessions.tokenHash, tokenHash));
  }
  return session;
}

export async function deleteSession(executor: QueryExecutor, session: Session): Promise<void> {
  await executor.delete(sessions).where(eq(sessions.tokenHash, session.tokenHash));
}

export async function deleteExpiredSessions(executor: QueryExecutor, now: Date): Promise<void> {
  const cutoff = addMilliseconds(now, -SESSION_IDLE_TIMEOUT_MS);
  await executor.delete(sessions).where(lte(sessions.lastUsedAt, cutoff));
}
