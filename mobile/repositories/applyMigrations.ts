import { runTransaction } from './database';
import type { SqlConnection } from './sqlConnection';

/** Applies each unapplied entry of `migrations` in its own transaction. */
export async function applyMigrations(
  connection: SqlConnection,
  migrations: readonly (readonly string[])[],
): Promise<void> {
  const [versionRow] = await connection.execute('PRAGMA user_version', []);
  const appliedCount = Number(versionRow?.[0]);
  if (appliedCount > migrations.length) {
    throw new RangeError(
      `user_version must be at most ${migrations.length}, received ${appliedCount}`,
    );
  }
  for (const [index, statements] of migrations.entries()) {
    if (index < appliedCount) continue;
    await runTransaction(connection, async () => {
      for (const statement of statements) await connection.execute(statement, []);
      await connection.execute(`PRAGMA user_version = ${index + 1}`, []);
    });
  }
}
