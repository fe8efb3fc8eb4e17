// Runs SQLite on the origin private file system (OPFS) for dev/browser/browserDatabaseDriver.ts.

/** scripts/copySqliteWasm.ts creates this file. */
const SQLITE_MODULE_URL = '/sqlite/index.mjs';
const POOL_DIRECTORY = 'databases';
/** A database uses two files of the pool: its data and its write-ahead log. */
const SPARE_FILE_COUNT = 12;
const LOCK_TIMEOUT_MS = 10_000;
const POLL_INTERVAL_MS = 20;

const databases = new Map();

/** Resolves when this worker holds the lock, which it keeps until it terminates. */
function acquirePoolLock(signal) {
  return new Promise((resolve, reject) => {
    const holdLock = () => new Promise(() => resolve());
    navigator.locks.request(POOL_DIRECTORY, { signal }, holdLock).catch((cause) => {
      reject(new Error('Another tab has the databases open.', { cause }));
    });
  });
}

/** Resolves when no other worker has an access handle to a file at or below `entry`. */
async function waitUntilUnlocked(entry, signal) {
  if (entry.kind === 'directory') {
    const children = await Array.fromAsync(entry.values());
    await Promise.all(children.map((child) => waitUntilUnlocked(child, signal)));
    return;
  }
  try {
    (await entry.createSyncAccessHandle()).close();
  } catch (error) {
    if (signal.aborted) {
      throw error;
    }
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    await waitUntilUnlocked(entry, signal);
  }
}

async function loadSqlite() {
  const { default: initializeSqlite } = await import(SQLITE_MODULE_URL);
  return initializeSqlite();
}

/**
 * After a reload, the previous worker's access handles can outlive its lock. A pool that fails to
 * acquire them deletes its directory, so this must resolve before the pool is installed.
 */
async function waitForExclusiveAccess() {
  const signal = AbortSignal.timeout(LOCK_TIMEOUT_MS);
  await acquirePoolLock(signal);
  const root = await navigator.storage.getDirectory();
  await waitUntilUnlocked(await root.getDirectoryHandle(POOL_DIRECTORY, { create: true }), signal);
}

async function installPool() {
  const [sqlite] = await Promise.all([loadSqlite(), waitForExclusiveAccess()]);
  const pool = await sqlite.installOpfsSAHPoolVfs({ directory: POOL_DIRECTORY });
  await pool.reserveMinimumCapacity(pool.getFileCount() + SPARE_FILE_COUNT);
  return pool;
}

const REQUEST_HANDLERS = {
  open({ name }, pool) {
    // The pool does no locking, so two connections to one file would corrupt it.
    databases.get(name)?.close();
    const database = new pool.OpfsSAHPoolDb(`/${name}`);
    // WAL needs the exclusive locking mode here, because OPFS has no shared memory.
    database.exec('PRAGMA locking_mode = EXCLUSIVE');
    database.exec('PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL');
    databases.set(name, database);
  },
  execute({ name, sql, parameters }) {
    const database = databases.get(name);
    return database.exec({ sql, bind: parameters, rowMode: 'array', returnValue: 'resultRows' });
  },
  close({ name }) {
    databases.get(name).close();
  },
};

const poolPromise = installPool();

self.onmessage = async ({ data: request, ports: [responsePort] }) => {
  try {
    const pool = await poolPromise;
    responsePort.postMessage({ result: REQUEST_HANDLERS[request.type](request, pool) });
  } catch (error) {
    responsePort.postMessage({ errorMessage: error.message });
  }
};
