import axios, { AxiosError } from 'axios';
import { Authenticator } from '../../services/auth/authenticator';
import { openSettingsStore } from '../../services/settings/settingsStore';
import { createTestServices } from './renderApp';

export const TEST_EMAIL = 'mover@example.com';
export const NETWORK_ERROR = { errorCode: AxiosError.ERR_NETWORK };
export const TIMEOUT_ERROR = { errorCode: AxiosError.ETIMEDOUT };

/** Returns a response to `POST /sync` that delivers `recordSet`. */
export function buildPullResponse(recordSet) {
  const changes = Object.entries(recordSet).flatMap(([recordType, records]) =>
    records.map(({ id, updatedAt, deleted, ...data }) => ({
      recordType,
      id,
      updatedAt,
      deleted,
      data,
    })),
  );
  return { body: { cursor: '0', changes, hasMore: false, rejectedChanges: [] } };
}

const API_URL = 'https://api.boxturtle.test';
const TOKEN_RESPONSE = { token: 'token-1', userId: 'user-1' };
const DEFAULT_RESPONSES = {
  'POST /auth/code': { status: 204 },
  'POST /auth/token': { body: TOKEN_RESPONSE },
  'DELETE /auth/token': { status: 204 },
  'DELETE /account': { status: 204 },
  'POST /sync': buildPullResponse({}),
  'GET /photos': { body: { ids: [] } },
  'PUT /photos/:id': { body: {} },
  'GET /photos/:id': { status: 404 },
  'GET /entitlement': { body: { premium: false, productId: null, expiresAt: null } },
  'POST /entitlement': {
    body: { premium: true, productId: 'boxturtle.premium.yearly', expiresAt: null },
  },
  'POST /assistant': { body: { text: 'Start with the room you use least.' } },
};

/** Replaces the axios adapter, so that no request leaves the process. */
function installApiMock() {
  const responsesByRoute = { ...DEFAULT_RESPONSES };
  const requests = [];

  axios.defaults.adapter = async (config) => {
    const path = config.url.replace(/^\/photos\/.+/, '/photos/:id');
    const route = `${config.method.toUpperCase()} ${path}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = { route, url: config.url, body, authorization: config.headers.Authorization };
    requests.push(request);

    const script = responsesByRoute[route];
    const result = typeof script === 'function' ? await script(request) : script;
    if (result.errorCode) throw new AxiosError('Request failed', result.errorCode, config);
    const response = { status: result.status ?? 200, data: result.body, headers: {}, config };
    if (response.status >= 300) throw new AxiosError('Request failed', '', config, {}, response);
    return response;
  };

  return {
    /**
     * `response` is `{ status = 200, body }`, NETWORK_ERROR, TIMEOUT_ERROR, or a function, which
     * may be async, from the request to one of these.
     */
    setResponse(route, response) {
      responsesByRoute[route] = response;
    },
    resetResponse(route) {
      responsesByRoute[route] = DEFAULT_RESPONSES[route];
    },
    listRequests: (route) => requests.filter((request) => request.route === route),
  };
}

/** Returns `services` for `renderApp`, with a server that `api` scripts. */
export function createSignedOutServices(overrides = {}) {
  return { services: createTestServices({ apiUrl: API_URL, ...overrides }), api: installApiMock() };
}

/** Like `createSignedOutServices`, for a device that is signed in as TEST_EMAIL. */
export async function createSignedInServices(overrides = {}) {
  const { services, api } = createSignedOutServices(overrides);
  const settingsStore = await openSettingsStore(services.settingsStorage);
  const authenticator = new Authenticator(API_URL, settingsStore, services.secureStorage);
  await authenticator.startSession(TEST_EMAIL, TOKEN_RESPONSE);
  return { services, api };
}
