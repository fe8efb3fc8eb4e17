import { sql } from 'drizzle-orm';
import { ADVISORY_LOCK_IDS, runTransaction, type Database } from './database';
import { MIGRATIONS } from './migrations';
import { schemaMigrations } from './schema';

/** Applies the pending `migrations` in one transaction; concurrent instances wait for its lock. */
export function runMigrations(database: Database, migrations = MIGRATIONS): Promise<void> {
  return runTransaction(database, async (transaction) => {
    await transaction.execute(sql`select pg_advisory_xact_lock(${ADVISORY_LOCK_IDS.migrations})`);
    await transaction.execute(
      sql`create table if not exists ${schemaMigrations} (version integer primary key)`,
    );
    const appliedCount = await transaction.$count(schemaMigrations);
    for (const [index, migration] of migrations.entries()) {
      if (index < appliedCount) continue;
      await transaction.execute(sql.raw(migration));
      await transaction.insert(schemaMigrations).values({ version: index + 1 });
    }
  });
}
