import { setUpApi } from '../../__tests__/support/setUpApi';
import { DAY_MS, HOUR_MS } from '../../time';

const PRODUCT_ID = 'boxturtle.premium.monthly';
const APRIL = '2027-04-01T00:00:00.000Z';
const MAY = '2027-05-01T00:00:00.000Z';
const INVALID_RESULT = { status: 'invalid', reason: 'revoked' };
const UNAVAILABLE_RESULT = { status: 'unavailable', reason: 'timeout' };

const verifyPurchase = jest.fn();
const api = setUpApi({ verifyPurchase });
let client;

beforeEach(async () => {
  await api.runQuery('delete from purchases');
  client = await api.signIn();
});

function buildValidResult(expiresAt = APRIL, purchaseId = 'purchase-1') {
  return {
    status: 'valid',
    purchase: { purchaseId, productId: PRODUCT_ID, expiresAt: new Date(expiresAt) },
  };
}

function postPurchase(owner, result = buildValidResult(), purchaseToken = 'token-1') {
  verifyPurchase.mockResolvedValue(result);
  return owner.sendRequest('POST /entitlement', { store: 'apple', purchaseToken, premium: true });
}

async function getEntitlement(owner) {
  return (await owner.sendRequest('GET /entitlement')).body;
}

describe('POST /entitlement', () => {
  it('grants premium to every device of the account', async () => {
    const secondDevice = await api.signIn(client.email);

    const response = await postPurchase(client);

    expect(response.body).toEqual({ premium: true, productId: PRODUCT_ID, expiresAt: APRIL });
    expect(await getEntitlement(secondDevice)).toEqual(response.body);
  });

  it.each([
    [INVALID_RESULT, 400, 'invalid_purchase'],
    [UNAVAILABLE_RESULT, 503, 'store_unavailable'],
  ])('grants nothing for the result %j', async (result, status, code) => {
    const response = await postPurchase(client, result);

    expect(response).toMatchObject({ status, body: { code } });
    expect(await getEntitlement(client)).toEqual({
      premium: false,
      productId: null,
      expiresAt: null,
    });
  });

  it.each([
    { store: 'amazon', purchaseToken: 'token-1' },
    { store: 'apple' },
    { store: 'apple', purchaseToken: 'token\u0000' },
  ])('rejects the body %j', async (body) => {
    const response = await client.sendRequest('POST /entitlement', body);

    expect(response).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
  });

  it('transfers a purchase to the account that posted it last', async () => {
    const otherClient = await api.signIn();
    await postPurchase(client);

    await postPurchase(otherClient);

    expect((await getEntitlement(client)).premium).toBe(false);
    expect((await getEntitlement(otherClient)).premium).toBe(true);
  });

  it.each([
    ['a renewal', buildValidResult(APRIL), buildValidResult(MAY)],
    ['the token of an earlier period', buildValidResult(MAY), buildValidResult(APRIL)],
    ['a shorter second purchase', buildValidResult(MAY), buildValidResult(APRIL, 'purchase-2')],
    ['an unrelated invalid token', buildValidResult(MAY), INVALID_RESULT],
  ])('reports the latest expiry after %s', async (_title, firstResult, secondResult) => {
    await postPurchase(client, firstResult, 'token-1');

    await postPurchase(client, secondResult, 'token-2');

    expect((await getEntitlement(client)).expiresAt).toBe(MAY);
  });

  it('revokes premium when the stored token has become invalid', async () => {
    await postPurchase(client);

    await postPurchase(client, INVALID_RESULT);

    expect((await getEntitlement(client)).premium).toBe(false);
  });
});

describe('GET /entitlement', () => {
  it.each([
    ['does not reverify within a day', DAY_MS - 1, INVALID_RESULT, true],
    ['detects a refund after a day', DAY_MS, INVALID_RESULT, false],
    ['detects a renewal that no device posted', 40 * DAY_MS, buildValidResult(MAY), true],
    ['keeps premium while the store is unavailable', DAY_MS, UNAVAILABLE_RESULT, true],
    ['ends premium at the stored expiry', 40 * DAY_MS, UNAVAILABLE_RESULT, false],
  ])('%s', async (_title, elapsedMs, result, expectedPremium) => {
    await postPurchase(client);
    verifyPurchase.mockResolvedValue(result);
    api.advanceClock(elapsedMs);

    const entitlement = await getEntitlement(client);

    expect(entitlement.premium).toBe(expectedPremium);
  });

  describe('for a purchase that expires within a day of its verification', () => {
    beforeEach(async () => {
      await postPurchase(client, buildValidResult('2027-03-01T13:00:00.000Z'));
      api.advanceClock(2 * HOUR_MS);
    });

    it('detects the renewal', async () => {
      verifyPurchase.mockResolvedValue(buildValidResult(APRIL));

      const entitlement = await getEntitlement(client);

      expect(entitlement).toMatchObject({ premium: true, expiresAt: APRIL });
    });

    it('verifies the expiry once', async () => {
      verifyPurchase.mockClear().mockResolvedValue(INVALID_RESULT);

      await getEntitlement(client);
      await getEntitlement(client);

      expect(verifyPurchase).toHaveBeenCalledTimes(1);
    });
  });
});
