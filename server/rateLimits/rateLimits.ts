import { lte, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../database/database';
import { rateLimits } from '../database/schema';
import { addMilliseconds } from '../time';

export interface RateLimitWindow {
  requestCount: number;
  resetAt: Date;
}

/** Atomically counts one request for `key`. A window starts at its first request. */
export async function countRequest(
  executor: QueryExecutor,
  key: string,
  windowMs: number,
  now: Date,
): Promise<RateLimitWindow> {
  const isExpired = lte(rateLimits.resetAt, now);
  const [currentWindow] = await executor
    .insert(rateLimits)
    .values({ key, requestCount: 1, resetAt: addMilliseconds(now, windowMs) })
    .onConflictDoUpdate({
      target: rateLimits.key,
      set: {
        requestCount: sql`case when ${isExpired} then 1 else ${rateLimits.requestCount} + 1 end`,
        resetAt: sql`case when ${isExpired} then excluded.reset_at else ${rateLimits.resetAt} end`,
      },
    })
    .returning({ requestCount: rateLimits.requestCount, resetAt: rateLimits.resetAt });
  if (!currentWindow) throw new Error('upsert into rate_limits returned no row');
  return currentWindow;
}

export async function deleteExpiredRateLimits(executor: QueryExecutor, now: Date): Promise<void> {
  await executor.delete(rateLimits).where(lte(rateLimits.resetAt, now));
}
