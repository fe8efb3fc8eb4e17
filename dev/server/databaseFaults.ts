import { randomUUID } from 'node:crypto';
import { escapeIdentifier } from 'pg';
import { runQuery } from './postgres';

export interface DatabaseBackup {
  /** Resets every table to its content at the time of the backup. */
  restore(): Promise<void>;
}

/** Terminates the other connections to this database, as a PostgreSQL restart does. */
export async function terminateConnections(databaseUrl: string): Promise<void> {
  await runQuery(
    databaseUrl,
    `select pg_terminate_backend(pid, 5000) from pg_stat_activity
     where datname = current_database() and backend_type = 'client backend'
       and pid <> pg_backend_pid()`,
  );
}

/** Copies every table to a new schema of the same database. */
export async function createBackup(databaseUrl: string): Promise<DatabaseBackup> {
  const schema = escapeIdentifier(`backup_${randomUUID()}`);
  // `users` comes first because the other tables reference it.
  const rows = await runQuery<{ name: string }>(
    databaseUrl,
    `select tablename as name from pg_tables where schemaname = 'public'
     order by tablename <> 'users'`,
  );
  const tables = rows.map((row) => escapeIdentifier(row.name));
  const copies = tables.map((table) => `create table ${schema}.${table} as table ${table}`);
  await runQuery(databaseUrl, [`create schema ${schema}`, ...copies].join(';'));

  return {
    async restore() {
      const deletions = tables.map((table) => `delete from ${table}`);
      const insertions = tables.map((table) => `insert into ${table} table ${schema}.${table}`);
      await runQuery(databaseUrl, [...deletions, ...insertions].join(';'));
    },
  };
}
