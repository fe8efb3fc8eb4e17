import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import {
  MAX_SYNC_CHANGE_COUNT,
  type Change,
  type SyncRequest,
  type SyncResponse,
} from '@boxturtle/domain';
import chunk from 'lodash/chunk';
import times from 'lodash/times';
import { buildPurchaseProof } from './buildPurchaseProof';
import { generateEmail } from './generateEmail';
import { fetchBody } from './sendRequest';
import type { TestServer } from './startTestServer';

/** A signed-in premium user who generates load. Every method throws on an error status. */
export interface SimulatedUser {
  fetchBody(route: string, body?: unknown): Promise<unknown>;
  /** Sends `changes` with the cursor of the previous call. */
  syncChanges(changes: Change[]): Promise<void>;
  pushBoxes(boxCount: number): Promise<void>;
}

export function generateJpeg(byteCount: number): Buffer {
  return randomBytes(byteCount).fill('ffd8ff', 0, 3, 'hex');
}

function generateBoxChange(index: number): Change {
  return {
    recordType: 'box',
    id: randomUUID(),
    updatedAt: new Date().toISOString(),
    deleted: false,
    data: {
      moveId: randomUUID(),
      number: index + 1,
      roomId: randomUUID(),
      items: times(10, (itemIndex) => `Item ${itemIndex} of box ${index}`),
      fragile: false,
      notes: '',
    },
  };
}

/** Uses `node:http`, because `fetch` takes as much CPU time as the server under measurement. */
async function postSyncRequest(
  url: string,
  token: string,
  body: SyncRequest,
): Promise<SyncResponse> {
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
  const pendingRequest = request(`${url}/sync`, { method: 'POST', headers });
  const [response] = await once(pendingRequest.end(JSON.stringify(body)), 'response');
  const responseText = await text(response);
  if (response.statusCode !== 200) {
    throw new Error(`POST /sync returned ${response.statusCode}: ${responseText}`);
  }
  return JSON.parse(responseText);
}

/** Signs in through `server`; later requests go to `instanceUrls` in round-robin order. */
export async function createSimulatedUser(
  server: TestServer,
  instanceUrls: string[] = [server.url],
): Promise<SimulatedUser> {
  const { token } = await server.signIn(generateEmail());
  await fetchBody(server.url, 'POST /entitlement', { token, body: buildPurchaseProof() });
  let requestCount = 0;
  let cursor: string | null = null;

  function getNextUrl(): string {
    const url = instanceUrls[requestCount % instanceUrls.length];
    if (url === undefined) throw new RangeError('instanceUrls must not be empty');
    requestCount += 1;
    return url;
  }

  async function syncChanges(changes: Change[]): Promise<void> {
    const response = await postSyncRequest(getNextUrl(), token, { cursor, changes });
    cursor = response.cursor;
  }

  async function pushBoxes(boxCount: number): Promise<void> {
    const pages = chunk(times(boxCount, generateBoxChange), MAX_SYNC_CHANGE_COUNT);
    for (const changes of pages) await syncChanges(changes);
  }

  return {
    fetchBody: (route, body) => fetchBody(getNextUrl(), route, { token, body }),
    syncChanges,
    pushBoxes,
  };
}
