import { createNodeDatabaseDriver } from '../../../dev/fakes/nodeDatabaseDriver';
import { applyMigrations } from '../applyMigrations';

const FIRST_MIGRATION = ['CREATE TABLE notes (text)', "INSERT INTO notes VALUES ('kept')"];

async function openMigratedDatabase() {
  const connection = await createNodeDatabaseDriver().openDatabase('test');
  await applyMigrations(connection, [FIRST_MIGRATION]);
  return connection;
}

it('applies only the new migrations', async () => {
  const connection = await openMigratedDatabase();

  await applyMigrations(connection, [FIRST_MIGRATION, ["INSERT INTO notes VALUES ('added')"]]);

  expect(await connection.execute('SELECT text FROM notes', [])).toEqual([['kept'], ['added']]);
});

it('rolls back a migration that fails', async () => {
  const connection = await openMigratedDatabase();

  await Promise.allSettled([
    applyMigrations(connection, [FIRST_MIGRATION, ['DELETE FROM notes', 'INVALID']]),
  ]);

  expect(await connection.execute('SELECT text FROM notes', [])).toEqual([['kept']]);
});

it('rejects a database from a newer app version', async () => {
  const connection = await openMigratedDatabase();

  await expect(applyMigrations(connection, [])).rejects.toThrow(
    'user_version must be at most 0, received 1',
  );
});
