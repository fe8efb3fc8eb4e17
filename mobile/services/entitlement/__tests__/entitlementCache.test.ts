import { createMemoryStorage } from '../../../../dev/fakes/memoryStorage';
import { silenceConsoleErrors } from '../../../__tests__/support/silenceConsoleErrors';
import { SettingsStore } from '../../settings/settingsStore';
import {
  EntitlementCache,
  getAccountEntitlementSetting,
  STORE_ENTITLEMENT_SETTING,
} from '../entitlementCache';

const PROOF = { store: 'google', purchaseToken: 'token-1' };
const FREE = { premium: false, productId: null, expiresAt: null, proof: null };
const PREMIUM = {
  premium: true,
  productId: 'boxturtle.premium.monthly',
  expiresAt: null,
  proof: PROOF,
};
const UNREACHABLE = { ok: false, failure: { kind: 'unreachable' } };
const SIGNED_OUT = { userId: null, apiClient: null };
const ACCOUNT_SETTING = getAccountEntitlementSetting('user-1');

let storage;
let settingsStore;
let billing;
let apiClient;
let account;
let cache;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-03-01T00:00:00Z') });
  storage = createMemoryStorage();
  settingsStore = new SettingsStore(storage, {});
  billing = { getEntitlement: jest.fn().mockResolvedValue(PREMIUM) };
  apiClient = {
    getEntitlement: jest.fn().mockResolvedValue({ ok: true, data: FREE }),
    submitPurchase: jest.fn().mockResolvedValue({ ok: true, data: PREMIUM }),
  };
  account = { userId: 'user-1', apiClient };
  cache = new EntitlementCache(billing, settingsStore);
});

afterEach(() => jest.useRealTimers());

/** Returns a function that delivers the store's response and waits for the refresh. */
function startDelayedRefresh() {
  let resolveRequest;
  billing.getEntitlement.mockReturnValueOnce(new Promise((resolve) => (resolveRequest = resolve)));
  const refresh = cache.refreshEntitlements(SIGNED_OUT);
  return (response) => {
    resolveRequest(response);
    return refresh;
  };
}

describe('the store entitlement', () => {
  it('is cached with checkedAt and without its proof', async () => {
    await cache.refreshEntitlements(SIGNED_OUT);

    expect(settingsStore.getValue(STORE_ENTITLEMENT_SETTING)).toEqual({
      premium: true,
      productId: 'boxturtle.premium.monthly',
      expiresAt: null,
      checkedAt: '2027-03-01T00:00:00.000Z',
      source: 'store',
    });
  });

  it('keeps premium and checkedAt while the store is unreachable', async () => {
    await cache.refreshEntitlements(SIGNED_OUT);
    jest.setSystemTime(new Date('2027-03-09T00:00:00Z'));
    billing.getEntitlement.mockRejectedValue(new Error('store is unreachable'));

    await cache.refreshEntitlements(SIGNED_OUT);

    expect(settingsStore.getValue(STORE_ENTITLEMENT_SETTING)).toMatchObject({
      premium: true,
      checkedAt: '2027-03-01T00:00:00.000Z',
      source: 'cache',
    });
  });

  it.each([
    ['a purchase', () => cache.savePurchase(PREMIUM, SIGNED_OUT)],
    ['another refresh', () => cache.refreshEntitlements(SIGNED_OUT)],
  ])('ignores the response to a request that started before %s', async (_, grantPremium) => {
    const deliverResponse = startDelayedRefresh();
    await grantPremium();

    await deliverResponse(FREE);

    expect(settingsStore.getValue(STORE_ENTITLEMENT_SETTING).premium).toBe(true);
  });

  it('applies a purchase when the settings cannot be written', async () => {
    silenceConsoleErrors();
    jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('disk is full'));

    await cache.savePurchase(PREMIUM, SIGNED_OUT);

    expect(settingsStore.getValue(STORE_ENTITLEMENT_SETTING).premium).toBe(true);
  });
});

describe('the account entitlement', () => {
  it('receives the proof of a purchase', async () => {
    await cache.savePurchase(PREMIUM, account);

    expect(apiClient.submitPurchase.mock.calls).toEqual([[PROOF]]);
    expect(settingsStore.getValue(ACCOUNT_SETTING).premium).toBe(true);
  });

  it('receives no proof while it is current', async () => {
    apiClient.getEntitlement.mockResolvedValue({ ok: true, data: PREMIUM });

    await cache.refreshEntitlements(account);

    expect(apiClient.submitPurchase).not.toHaveBeenCalled();
  });

  it('receives an unchanged Google token again after a renewal', async () => {
    await cache.savePurchase(PREMIUM, account);
    const expiredStatus = { ...FREE, expiresAt: '2027-02-28T00:00:00.000Z' };
    apiClient.getEntitlement.mockResolvedValue({ ok: true, data: expiredStatus });

    await cache.refreshEntitlements(account);

    expect(apiClient.submitPurchase.mock.calls).toEqual([[PROOF], [PROOF]]);
  });

  it('receives the proof at the next refresh after a failed request', async () => {
    apiClient.submitPurchase.mockResolvedValueOnce(UNREACHABLE);
    await cache.savePurchase(PREMIUM, account);

    await cache.refreshEntitlements(account);

    expect(settingsStore.getValue(ACCOUNT_SETTING).premium).toBe(true);
  });

  it('is read while the store is unreachable', async () => {
    billing.getEntitlement.mockRejectedValue(new Error('store is unreachable'));
    apiClient.getEntitlement.mockResolvedValue({ ok: true, data: PREMIUM });

    await cache.refreshEntitlements(account);

    expect(settingsStore.getValue(ACCOUNT_SETTING).premium).toBe(true);
  });

  it('stays cached while the server is unreachable', async () => {
    await cache.refreshEntitlements(account);
    apiClient.getEntitlement.mockResolvedValue(UNREACHABLE);

    await cache.refreshEntitlements(account);

    expect(settingsStore.getValue(ACCOUNT_SETTING).premium).toBe(true);
  });

  it.each(['user-2', null])('does not apply to userId %s', async (userId) => {
    await cache.refreshEntitlements(account);

    expect(settingsStore.getValue(getAccountEntitlementSetting(userId))).toBeNull();
  });
});
