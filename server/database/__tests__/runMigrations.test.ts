import times from 'lodash/times';
import { createTemporaryDatabase, runQuery } from '../../../dev/server/postgres';
import { openDatabase } from '../database';
import { runMigrations } from '../runMigrations';

const CREATE_TABLE = 'create table numbers (value integer)';
const INSERT_ROW = 'insert into numbers values (1)';

let temporaryDatabase;
let database;

beforeEach(async () => {
  temporaryDatabase = await createTemporaryDatabase();
  database = openDatabase(temporaryDatabase.url, jest.fn());
});
afterEach(async () => {
  await database?.$client.end();
  await temporaryDatabase?.drop();
});

function selectNumbers() {
  return runQuery(temporaryDatabase.url, 'select value from numbers');
}

it('applies each migration once when instances start concurrently', async () => {
  await Promise.all(times(4, () => runMigrations(database, [CREATE_TABLE, INSERT_ROW])));

  expect(await selectNumbers()).toEqual([{ value: 1 }]);
});

it('applies only the appended migrations', async () => {
  await runMigrations(database, [CREATE_TABLE]);

  await runMigrations(database, [CREATE_TABLE, INSERT_ROW]);

  expect(await selectNumbers()).toEqual([{ value: 1 }]);
});

it('rolls back every pending migration when one fails', async () => {
  await runMigrations(database, [CREATE_TABLE]);

  const migration = runMigrations(database, [CREATE_TABLE, INSERT_ROW, 'invalid statement']);

  await expect(migration).rejects.toThrow('invalid statement');
  expect(await selectNumbers()).toEqual([]);
});
