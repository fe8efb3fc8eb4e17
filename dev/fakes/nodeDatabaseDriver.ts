import Database from 'better-sqlite3';
import type { SqlConnection, SqlValue } from '../../mobile/repositories/sqlConnection';
import type { DatabaseDriver } from '../../mobile/services/database/databaseDriver';

/** Creates in-memory databases that keep their data across `close` for the life of the driver. */
export function createNodeDatabaseDriver(): DatabaseDriver {
  const databases = new Map<string, Database.Database>();

  return {
    async openDatabase(name) {
      const database = databases.get(name) ?? new Database(':memory:');
      databases.set(name, database);
      return createConnection(database);
    },
  };
}

function createConnection(database: Database.Database): SqlConnection {
  let isOpen = true;

  return {
    async execute(sql, parameters) {
      if (!isOpen) {
        throw new Error(`The connection is closed, received sql: ${sql}`);
      }
      try {
        return executeStatement(database, sql, parameters);
      } catch (error) {
        // The addon keeps the error class of the first Jest sandbox, which fails `instanceof Error`.
        throw new Error(String(error), { cause: error });
      }
    },
    async close() {
      if (isOpen && database.inTransaction) {
        database.exec('ROLLBACK');
      }
      isOpen = false;
    },
  };
}

function executeStatement(
  database: Database.Database,
  sql: string,
  parameters: SqlValue[],
): SqlValue[][] {
  const statement = database.prepare<SqlValue[], SqlValue[]>(sql);
  if (statement.reader) {
    return statement.raw().all(...parameters);
  }
  statement.run(...parameters);
  return [];
}
