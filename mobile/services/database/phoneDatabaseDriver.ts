import { Mutex } from 'async-mutex';
import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from '../../repositories/sqlConnection';
import type { DatabaseDriver } from './databaseDriver';
import { createStatementCache } from './statementCache';

export const phoneDatabaseDriver: DatabaseDriver = { openDatabase };

async function openDatabase(name: string): Promise<SqlConnection> {
  // The default also finalizes FTS5's internal statements, which crashes the app on close:
  // https://github.com/expo/expo/issues/38168
  const database = await openDatabaseAsync(name, { finalizeUnusedStatementsBeforeClosing: false });
  try {
    await database.execAsync('PRAGMA journal_mode = WAL');
  } catch (error) {
    await database.closeAsync();
    throw error;
  }

  const statementCache = createStatementCache(database);
  // expo-sqlite runs calls concurrently, but a prepared statement has a single cursor.
  const mutex = new Mutex();

  return {
    execute: (sql, parameters) => mutex.runExclusive(() => statementCache.execute(sql, parameters)),
    close: () =>
      mutex.runExclusive(async () => {
        await statementCache.finalizeAll();
        await database.closeAsync();
      }),
  };
}
