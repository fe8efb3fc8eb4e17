export type SqlValue = string | number | null;

/** One open SQLite database with FTS5. */
export interface SqlConnection {
  /** Runs one statement and returns its rows as arrays of column values. */
  execute(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}
