import { openDatabaseAsync } from 'expo-sqlite';
import range from 'lodash/range';
import { createNodeDatabaseDriver } from '../../../../dev/fakes/nodeDatabaseDriver';
import { phoneDatabaseDriver } from '../phoneDatabaseDriver';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

/** Like expo-sqlite's, each statement has one cursor and repeats its last error when finalized. */
async function mockNativeDatabase() {
  const connection = await createNodeDatabaseDriver().openDatabase('native');
  const openStatements = new Set();
  const database = {
    execAsync: jest.fn(),
    closeAsync: jest.fn(),
    prepareAsync: jest.fn(async (sql) => {
      let cursor;
      const statement = {
        async executeForRawResultAsync(parameters) {
          cursor = connection.execute(sql, parameters);
          await cursor;
          return { getAllAsync: () => cursor };
        },
        async finalizeAsync() {
          openStatements.delete(statement);
          await cursor;
        },
      };
      openStatements.add(statement);
      return statement;
    }),
  };
  openDatabaseAsync.mockResolvedValue(database);
  return { ...database, openStatements };
}

let nativeDatabase;

beforeEach(async () => {
  jest.clearAllMocks();
  nativeDatabase = await mockNativeDatabase();
});

it('opens the database in WAL mode', async () => {
  await phoneDatabaseDriver.openDatabase('local.db');

  expect(nativeDatabase.execAsync).toHaveBeenCalledWith('PRAGMA journal_mode = WAL');
});

it('disables the automatic finalization that crashes with FTS5', async () => {
  await phoneDatabaseDriver.openDatabase('local.db');

  expect(openDatabaseAsync).toHaveBeenCalledWith('local.db', {
    finalizeUnusedStatementsBeforeClosing: false,
  });
});

it('closes a database that fails to initialize', async () => {
  nativeDatabase.execAsync.mockRejectedValue(new Error('file is not a database'));

  await expect(phoneDatabaseDriver.openDatabase('local.db')).rejects.toThrow('not a database');

  expect(nativeDatabase.closeAsync).toHaveBeenCalledTimes(1);
});

it('prepares a repeated statement once', async () => {
  const connection = await phoneDatabaseDriver.openDatabase('local.db');

  await connection.execute('SELECT ?', [1]);
  await connection.execute('SELECT ?', [2]);

  expect(nativeDatabase.prepareAsync).toHaveBeenCalledTimes(1);
});

it('returns its own rows to each concurrent execution of one statement', async () => {
  const connection = await phoneDatabaseDriver.openDatabase('local.db');

  const results = await Promise.all([
    connection.execute('SELECT ?', ['kettle']),
    connection.execute('SELECT ?', ['lamp']),
  ]);

  expect(results).toEqual([[['kettle']], [['lamp']]]);
});

it('keeps at most 100 prepared statements', async () => {
  const connection = await phoneDatabaseDriver.openDatabase('local.db');

  await Promise.all(range(150).map((index) => connection.execute(`SELECT ${index}`, [])));

  expect(nativeDatabase.openStatements.size).toBe(100);
});

it('finalizes a statement that fails', async () => {
  const connection = await phoneDatabaseDriver.openDatabase('local.db');

  await expect(connection.execute('SELECT json(?)', ['{'])).rejects.toThrow('malformed JSON');

  expect(nativeDatabase.openStatements.size).toBe(0);
});

it('finalizes every statement on close', async () => {
  const connection = await phoneDatabaseDriver.openDatabase('local.db');
  await connection.execute('SELECT 1', []);

  await connection.close();

  expect(nativeDatabase.openStatements.size).toBe(0);
});
