import { createStoreVerifier } from '../createStoreVerifier';
import { startGooglePlayMock } from './support/googlePlayMock';

const PROOF = { store: 'google', purchaseToken: 'abc' };

let mock;
let verifyPurchase;

function createVerifier(keyFile) {
  const environment = {
    GOOGLE_PACKAGE_NAME: 'app.boxturtle.mobile',
    GOOGLE_SERVICE_ACCOUNT_KEY: JSON.stringify(keyFile),
  };
  return createStoreVerifier(environment, mock.url);
}

function addPurchase({
  token = 'abc',
  packageName = 'app.boxturtle.mobile',
  state = 'ACTIVE',
  ...lineItem
} = {}) {
  const subscription = {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    lineItems: [
      {
        productId: 'boxturtle.premium.monthly',
        expiryTime: '2100-01-01T00:00:00.123456789Z',
        ...lineItem,
      },
    ],
  };
  mock.state.purchases.set(token, { packageName, subscription });
}

beforeEach(async () => {
  mock = await startGooglePlayMock();
  verifyPurchase = createVerifier(mock.keyFile);
});

afterEach(() => mock.server.close());

it.each(['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'])('accepts the state %s', async (state) => {
  addPurchase({ state });

  expect(await verifyPurchase(PROOF)).toEqual({
    status: 'valid',
    purchase: {
      purchaseId: 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
      productId: 'boxturtle.premium.monthly',
      expiresAt: new Date('2100-01-01T00:00:00.123Z'),
    },
  });
});

it.each([
  [{ state: 'EXPIRED' }, 'subscriptionState is SUBSCRIPTION_STATE_EXPIRED'],
  [{ state: 'ON_HOLD' }, 'subscriptionState is SUBSCRIPTION_STATE_ON_HOLD'],
  [{ state: 'PAUSED' }, 'subscriptionState is SUBSCRIPTION_STATE_PAUSED'],
  [{ state: 'PENDING', expiryTime: undefined }, 'subscriptionState is SUBSCRIPTION_STATE_PENDING'],
  [
    { state: 'CANCELED', expiryTime: '2025-07-01T00:00:00Z' },
    'purchase expired at 2025-07-01T00:00:00.000Z',
  ],
  [{ expiryTime: undefined }, 'no line item has an expiryTime'],
  [{ productId: 'other.product' }, 'productId "other.product" is not a premium product'],
  [{ packageName: 'com.example' }, 'purchaseToken is unknown for "app.boxturtle.mobile"'],
])('rejects a purchase with %p', async (overrides, reason) => {
  addPurchase(overrides);

  expect(await verifyPurchase(PROOF)).toEqual({ status: 'invalid', reason });
});

it.each(['forged', 'abc?alias=1', 'abc#alias', 'alias/../abc', '..'])(
  'rejects the forged token %j',
  async (purchaseToken) => {
    addPurchase();

    const result = await verifyPurchase({ store: 'google', purchaseToken });

    expect(result.status).toBe('invalid');
  },
);

it.each([
  [410, 'invalid'],
  [403, 'unavailable'],
  [429, 'unavailable'],
  [503, 'unavailable'],
])('maps HTTP status %i to %s', async (statusCode, status) => {
  mock.state.sendResponse = (reply) => reply.code(statusCode).send();

  expect(await verifyPurchase(PROOF)).toMatchObject({ status });
});

it.each([
  ['a malformed body', (reply) => reply.send('<html>')],
  ['a closed connection', (reply) => reply.hijack().raw.destroy()],
  ['a timeout', (reply) => reply.hijack()],
])('returns unavailable after %s', async (_, sendResponse) => {
  mock.state.sendResponse = sendResponse;

  expect(await verifyPurchase(PROOF)).toEqual({
    status: 'unavailable',
    reason: 'Google returned no valid response',
  });
});

it('returns unavailable when the token endpoint rejects the service account', async () => {
  addPurchase();
  verifyPurchase = createVerifier({ ...mock.keyFile, client_email: 'unknown@example.com' });

  expect(await verifyPurchase(PROOF)).toEqual({
    status: 'unavailable',
    reason: expect.stringContaining('token endpoint'),
  });
});

it.each([
  [3600, 1],
  [30, 2],
])('with expires_in %i requests %i access tokens for two proofs', async (seconds, tokenCount) => {
  mock.state.expiresInSeconds = seconds;

  await verifyPurchase(PROOF);
  await verifyPurchase(PROOF);

  expect(mock.state.accessTokenCount).toBe(tokenCount);
});

it('requests a new access token after status 401', async () => {
  mock.state.sendResponse = (reply) => reply.code(401).send();

  await verifyPurchase(PROOF);
  await verifyPurchase(PROOF);

  expect(mock.state.accessTokenCount).toBe(2);
});
