import { createFakeBilling } from '../fakeBilling';
import { createMemoryStorage } from '../memoryStorage';
import { verifyFakePurchase } from '../verifyFakePurchase';

const MONTHLY = 'boxturtle.premium.monthly';
const YEARLY = 'boxturtle.premium.yearly';
const NO_ENTITLEMENT = { premium: false, productId: null, expiresAt: null, proof: null };

let storage;
let billing;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-03-01T00:00:00Z') });
  storage = createMemoryStorage();
  billing = createFakeBilling(storage);
});

afterEach(() => jest.useRealTimers());

describe('createFakeBilling', () => {
  it('returns a monthly and a yearly plan', async () => {
    expect(await billing.getPlans()).toEqual([
      { productId: MONTHLY, period: 'month', displayPrice: '$4.99' },
      { productId: YEARLY, period: 'year', displayPrice: '$19.99' },
    ]);
  });

  it.each([
    [MONTHLY, '2027-03-31T00:00:00.000Z'],
    [YEARLY, '2028-02-29T00:00:00.000Z'],
  ])('sells %s until %s', async (productId, expiresAt) => {
    const result = await billing.buy(productId);

    expect(result).toMatchObject({
      status: 'purchased',
      entitlement: { premium: true, productId, expiresAt },
    });
  });

  it.each([
    ['cancel', 'cancelled'],
    ['pending', 'pending'],
  ])('grants nothing for the outcome %s', async (outcome, status) => {
    billing.setNextOutcome(outcome);

    const result = await billing.buy(MONTHLY);

    expect(result).toEqual({ status });
    expect(await billing.getEntitlement()).toEqual(NO_ENTITLEMENT);
  });

  it('fails only the next purchase', async () => {
    billing.setNextOutcome('fail');

    await expect(billing.buy(MONTHLY)).rejects.toThrow('failed');
    await expect(billing.buy(MONTHLY)).resolves.toMatchObject({ status: 'purchased' });
  });

  it.each(['getPlans', 'buy', 'restore', 'getEntitlement'])(
    'rejects %s while unreachable',
    async (method) => {
      billing.setReachable(false);

      await expect(billing[method](MONTHLY)).rejects.toThrow('unreachable');
    },
  );

  it('restores a purchase after a restart', async () => {
    await billing.buy(MONTHLY);

    const entitlement = await createFakeBilling(storage).restore();

    expect(entitlement).toMatchObject({ premium: true, productId: MONTHLY });
  });

  it.each([
    ['completePendingPurchase', MONTHLY],
    ['grantPremium', YEARLY],
    ['expirePremium', null],
  ])('%s sets productId to %s and notifies listeners', async (method, productId) => {
    const listener = jest.fn();
    billing.subscribeToTransactions(listener);
    billing.setNextOutcome('pending');
    await billing.buy(MONTHLY);

    await billing[method]();

    expect(await billing.getEntitlement()).toMatchObject({ productId });
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('expires an active subscription', async () => {
    await billing.buy(MONTHLY);

    await billing.expirePremium();

    expect(await billing.restore()).toEqual(NO_ENTITLEMENT);
  });

  it('does not notify an unsubscribed listener', async () => {
    const listener = jest.fn();
    const unsubscribe = billing.subscribeToTransactions(listener);
    unsubscribe();

    await billing.grantPremium();

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('verifyFakePurchase', () => {
  it('accepts the proof of a fake purchase', async () => {
    const { entitlement } = await billing.buy(MONTHLY);

    const result = await verifyFakePurchase(entitlement.proof);

    expect(result).toMatchObject({
      status: 'valid',
      purchase: { productId: MONTHLY, expiresAt: new Date('2027-03-31T00:00:00Z') },
    });
  });

  it('returns a distinct purchaseId for each purchase', async () => {
    const purchases = [await billing.buy(MONTHLY), await billing.buy(MONTHLY)];

    const [first, second] = await Promise.all(
      purchases.map(({ entitlement }) => verifyFakePurchase(entitlement.proof)),
    );

    expect(first.purchase.purchaseId).not.toBe(second.purchase.purchaseId);
  });

  it.each([
    ['a malformed token', 'premium'],
    ['an unknown product', 'fake:a1:other.product:9999999999999'],
    ['an expired purchase', `fake:a1:${MONTHLY}:1000`],
  ])('rejects %s', async (_, purchaseToken) => {
    const result = await verifyFakePurchase({ store: 'apple', purchaseToken });

    expect(result.status).toBe('invalid');
  });
});
