import { randomUUID } from 'node:crypto';
import { userInfo } from 'node:os';
import { formatStartupError } from '@boxturtle/server/errorDetails';
import { Client, DatabaseError, escapeIdentifier, type QueryResultRow } from 'pg';

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

const MAINTENANCE_DATABASE = 'postgres';
const UNKNOWN_DATABASE_SQLSTATE = '3D000';

/** Returns a URL on localhost:5432 for the role that `psql` would use. */
export function getLocalDatabaseUrl(databaseName: string): string {
  const role = process.env.PGUSER ?? userInfo().username;
  return `postgres://${encodeURIComponent(role)}@localhost:5432/${databaseName}`;
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs one statement on a connection of its own and returns the rows. */
export async function runQuery<Row extends QueryResultRow>(
  databaseUrl: string,
  statement: string,
  parameters?: unknown[],
): Promise<Row[]> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return (await client.query<Row>(statement, parameters)).rows;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runQuery(databaseUrl, 'select 1');
  } catch (error) {
    if (!(error instanceof DatabaseError) || error.code !== UNKNOWN_DATABASE_SQLSTATE) throw error;
    const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    const maintenanceUrl = replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE);
    await runQuery(maintenanceUrl, `create database ${escapeIdentifier(databaseName)}`);
  }
}

/** Creates an empty database on the server of `TEST_DATABASE_URL`, by default localhost:5432. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const maintenanceUrl = process.env.TEST_DATABASE_URL ?? getLocalDatabaseUrl(MAINTENANCE_DATABASE);
  const databaseName = `boxturtle_test_${randomUUID().replaceAll('-', '')}`;
  try {
    await runQuery(maintenanceUrl, `create database ${databaseName}`);
  } catch (error) {
    throw new Error(
      `cannot create a test database at ${new URL(maintenanceUrl).host} ` +
        `(${formatStartupError(error)}); start PostgreSQL 15+ or set TEST_DATABASE_URL`,
    );
  }
  return {
    url: replaceDatabaseName(maintenanceUrl, databaseName),
    async drop() {
      await runQuery(maintenanceUrl, `drop database if exists ${databaseName} with (force)`);
    },
  };
}
