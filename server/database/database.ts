import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import memoize from 'lodash/memoize';
import noop from 'lodash/noop';
import { Pool, type PoolClient } from 'pg';

export type Database = NodePgDatabase & { $client: Pool };

/** The connection pool or an open transaction. */
export type QueryExecutor = PgDatabase<NodePgQueryResultHKT>;

export const ADVISORY_LOCK_IDS = { migrations: 1, cleanup: 2 } as const;

const CONNECTION_TIMEOUT_MS = 10_000;
/** Bounds how long an instance that lost its network can hold a user's row lock. */
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

/** Creates a lazy connection pool, which replaces a connection after `onConnectionError`. */
export function openDatabase(
  databaseUrl: string,
  onConnectionError: (error: Error) => void,
): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
  });
  // An `error` event without a listener terminates the process. The client listener covers idle
  // and checked-out connections; the pool emits the errors of idle ones a second time.
  pool.on('connect', (client) => client.on('error', onConnectionError));
  pool.on('error', noop);
  return drizzle(pool);
}

function memoizeWeakly<Key extends object, Value>(
  createValue: (key: Key) => Value,
): (key: Key) => Value {
  return Object.assign(memoize(createValue), { cache: new WeakMap() });
}

/** Builds a prepared query once per executor: building costs Drizzle more than executing. */
export function defineQuery<Query>(
  buildQuery: (executor: QueryExecutor) => Query,
): (executor: QueryExecutor) => Query {
  return memoizeWeakly(buildQuery);
}

const getClientExecutor = memoizeWeakly((client: PoolClient) => drizzle(client));

/** Replaces `database.transaction`, which never releases its connection when BEGIN fails. */
export async function runTransaction<Result>(
  database: Database,
  operation: (transaction: QueryExecutor) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    const executor = getClientExecutor(client);
    return await executor.transaction(() => operation(executor));
  } finally {
    client.release();
  }
}
