import { Mutex } from 'async-mutex';
import { applyMigrations } from './applyMigrations';
import { createDatabase, runTransaction, type Database } from './database';
import { MIGRATIONS } from './migrations';
import { upsertRows } from './recordRows';
import type { RecordRow } from './schema';
import { updateSearchIndex } from './searchIndex';
import type { SqlConnection } from './sqlConnection';

export interface Transaction {
  database: Database;
  /** The only way to store a record version, for local edits and for sync. */
  saveRows(rows: RecordRow[]): Promise<void>;
}

type CommitListener = (savedRows: RecordRow[]) => Promise<void> | void;

/** One account's database. A mutex keeps other queries out of an open transaction. */
export class RecordStore {
  private readonly database: Database;
  private readonly mutex = new Mutex();
  private readonly listeners = new Set<CommitListener>();

  constructor(private readonly connection: SqlConnection) {
    this.database = createDatabase(connection);
  }

  runQuery<Result>(query: (database: Database) => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(() => query(this.database));
  }

  /** Resolves after the commit and after every commit listener has settled. */
  async runTransaction<Result>(
    operation: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const { connection, database } = this;
    const savedBatches: RecordRow[][] = [];
    const saveRows = async (rows: RecordRow[]): Promise<void> => {
      await upsertRows(database, rows);
      await updateSearchIndex(database, rows);
      savedBatches.push(rows);
    };
    const result = await this.mutex.runExclusive(() =>
      runTransaction(connection, () => operation({ database, saveRows })),
    );
    const savedRows = savedBatches.flat();
    await Promise.all([...this.listeners].map((listener) => listener(savedRows)));
    return result;
  }

  /** Returns the unsubscribe function. */
  subscribeToCommits(listener: CommitListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  close(): Promise<void> {
    return this.mutex.runExclusive(() => this.connection.close());
  }
}

/** Migrates the database of `connection`, and closes `connection` if that fails. */
export async function openRecordStore(connection: SqlConnection): Promise<RecordStore> {
  try {
    await applyMigrations(connection, MIGRATIONS);
  } catch (error) {
    await connection.close();
    throw error;
  }
  return new RecordStore(connection);
}
