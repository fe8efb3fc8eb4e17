import { createNodeDatabaseDriver } from '../nodeDatabaseDriver';

async function createSeededDatabase() {
  const driver = createNodeDatabaseDriver();
  const connection = await driver.openDatabase('first');
  await connection.execute('CREATE TABLE boxes (number INTEGER, notes TEXT)', []);
  await connection.execute('INSERT INTO boxes VALUES (?, ?)', [7, null]);
  return { driver, connection };
}

it('keeps committed rows across close and reopen', async () => {
  const { driver, connection } = await createSeededDatabase();

  await connection.close();
  const reopenedConnection = await driver.openDatabase('first');

  expect(await reopenedConnection.execute('SELECT * FROM boxes', [])).toEqual([[7, null]]);
});

it('rolls back an open transaction on close', async () => {
  const { driver, connection } = await createSeededDatabase();
  await connection.execute('BEGIN', []);
  await connection.execute('DELETE FROM boxes', []);

  await connection.close();
  const reopenedConnection = await driver.openDatabase('first');

  expect(await reopenedConnection.execute('SELECT count(*) FROM boxes', [])).toEqual([[1]]);
});

it('rejects a statement on a closed connection', async () => {
  const { connection } = await createSeededDatabase();

  await connection.close();

  await expect(connection.execute('SELECT 1', [])).rejects.toThrow('The connection is closed');
});
