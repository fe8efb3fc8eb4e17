import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';
import type { SqlValue } from '../../repositories/sqlConnection';

/** Calls must not overlap. */
interface StatementCache {
  execute(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  finalizeAll(): Promise<void>;
}

const MAX_STATEMENT_COUNT = 100;

/** Reuses the most recent prepared statements, which saves two native calls per execution. */
export function createStatementCache(database: SQLiteDatabase): StatementCache {
  /** Ordered from least to most recently used. */
  const statements = new Map<string, SQLiteStatement>();

  async function evictStatements(maxCount: number): Promise<void> {
    for (const [sql, statement] of statements) {
      if (statements.size <= maxCount) {
        return;
      }
      statements.delete(sql);
      await statement.finalizeAsync();
    }
  }

  return {
    async execute(sql, parameters) {
      const statement = statements.get(sql) ?? (await database.prepareAsync(sql));
      statements.delete(sql);
      const rows = await executeOrFinalize(statement, parameters);
      statements.set(sql, statement);
      await evictStatements(MAX_STATEMENT_COUNT);
      return rows;
    },
    finalizeAll: () => evictStatements(0),
  };
}

async function executeOrFinalize(
  statement: SQLiteStatement,
  parameters: SqlValue[],
): Promise<SqlValue[][]> {
  try {
    const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
    return await result.getAllAsync();
  } catch (error) {
    // SQLite frees a failed statement, then reports the same error a second time.
    await Promise.allSettled([statement.finalizeAsync()]);
    throw error;
  }
}
