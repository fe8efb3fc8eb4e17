import { Client } from 'pg';
import { runQuery } from '../../../dev/server/postgres';

/** Holds the row lock of `userId`, which suspends that user's pushes inside their transaction. */
export async function lockUserRow(databaseUrl, userId) {
  const client = new Client(databaseUrl);
  await client.connect();
  await client.query('begin');
  await client.query('select from users where id = $1 for update', [userId]);

  async function waitForBlockedProcessId() {
    const [backend] = await runQuery(
      databaseUrl,
      'select pid from pg_stat_activity where $1 = any(pg_blocking_pids(pid))',
      [client.processID],
    );
    return backend?.pid ?? waitForBlockedProcessId();
  }

  return { waitForBlockedProcessId, release: () => client.end() };
}
