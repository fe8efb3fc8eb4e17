import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { SqlConnection } from './sqlConnection';

export type Database = SqliteRemoteDatabase;

/** The query builder's `get()` is not supported; use `limit(1)`. */
export function createDatabase(connection: SqlConnection): Database {
  return drizzle(async (sql, parameters) => ({ rows: await connection.execute(sql, parameters) }));
}

export async function runTransaction<Result>(
  connection: SqlConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  await connection.execute('BEGIN IMMEDIATE', []);
  try {
    const result = await operation();
    await connection.execute('COMMIT', []);
    return result;
  } catch (error) {
    // After SQLITE_FULL the transaction is already rolled back and ROLLBACK itself fails.
    await Promise.allSettled([connection.execute('ROLLBACK', [])]);
    throw error;
  }
}
