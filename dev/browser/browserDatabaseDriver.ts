import type { SqlValue } from '../../mobile/repositories/sqlConnection';
import type { DatabaseDriver } from '../../mobile/services/database/databaseDriver';

type WorkerRequest =
  | { type: 'open' | 'close'; name: string }
  | { type: 'execute'; name: string; sql: string; parameters: SqlValue[] };

type WorkerResponse<Result> = { result: Result } | { errorMessage: string };

/** Uses sqlite-wasm in public/sqliteWorker.js, because expo-sqlite's web build has no FTS5. */
export function createBrowserDatabaseDriver(): DatabaseDriver {
  const worker = new window.Worker('/sqliteWorker.js', { type: 'module' });

  return {
    async openDatabase(name) {
      await sendRequest(worker, { type: 'open', name });
      return {
        execute: (sql, parameters) =>
          sendRequest(worker, { type: 'execute', name, sql, parameters }),
        close: () => sendRequest(worker, { type: 'close', name }),
      };
    },
  };
}

function sendRequest<Result>(worker: Worker, request: WorkerRequest): Promise<Result> {
  return new Promise((resolve, reject) => {
    const channel = new MessageChannel();
    channel.port1.onmessage = ({ data: response }: MessageEvent<WorkerResponse<Result>>) => {
      channel.port1.close();
      if ('errorMessage' in response) {
        reject(new Error(response.errorMessage));
      } else {
        resolve(response.result);
      }
    };
    worker.postMessage(request, [channel.port2]);
  });
}
