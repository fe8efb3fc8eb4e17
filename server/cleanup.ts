import { sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { deleteExpiredSessions } from './auth/sessions';
import { deleteExpiredCodes } from './auth/signInCodes';
import { ADVISORY_LOCK_IDS, runTransaction, type Database } from './database/database';
import { deleteExpiredPhotos } from './photos/deleteExpiredPhotos';
import { deleteExpiredRateLimits } from './rateLimits/rateLimits';
import type { ServerContext } from './serverContext';
import { deleteExpiredPushes } from './sync/cursor';
import { HOUR_MS } from './time';

/** Deletes every row past its retention period, unless another instance is already doing so. */
function deleteExpiredRows(database: Database, now: Date): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const { rows } = await transaction.execute<{ acquired: boolean }>(
      sql`select pg_try_advisory_xact_lock(${ADVISORY_LOCK_IDS.cleanup}) as acquired`,
    );
    if (!rows[0]?.acquired) return;
    await deleteExpiredPhotos(transaction, now);
    await deleteExpiredPushes(transaction, now);
    await deleteExpiredSessions(transaction, now);
    await deleteExpiredCodes(transaction, now);
    await deleteExpiredRateLimits(transaction, now);
  });
}

/** Runs `deleteExpiredRows` when `server` starts listening and hourly until it closes. */
export function scheduleCleanup(server: FastifyInstance, context: ServerContext): void {
  let timer: ReturnType<typeof setInterval> | undefined;
  let latestRun: Promise<void> | undefined;

  function startCleanup(): void {
    latestRun = deleteExpiredRows(context.database, context.getNow()).catch((error: unknown) =>
      server.log.error({ err: error }, 'cleanup failed'),
    );
  }

  server.addHook('onListen', async () => {
    startCleanup();
    timer = setInterval(startCleanup, HOUR_MS);
  });
  server.addHook('preClose', async () => {
    clearInterval(timer);
    await latestRun;
  });
}
