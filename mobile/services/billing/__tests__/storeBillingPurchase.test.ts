import { EventEmitter, once } from 'node:events';
import { Platform } from 'react-native';

import { createStoreBilling } from '../storeBilling';
import {
  buildTransaction,
  MONTHLY,
  resetStoreBillingMock,
  storeBillingModule,
  YEARLY,
} from './support/storeBillingMock';

jest.mock('../../../modules/store-billing', () => jest.requireActual('./support/storeBillingMock'));
jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));

const billing = createStoreBilling();

function mockCompletedPurchase(transaction) {
  storeBillingModule.purchaseProduct.mockImplementation(async () => {
    storeBillingModule.getUnfinishedTransactions.mockResolvedValue([transaction]);
    return { status: 'completed', transactions: [transaction] };
  });
}

beforeEach(resetStoreBillingMock);

describe('getPlans', () => {
  it('returns localized prices with the monthly plan first', async () => {
    expect(await billing.getPlans()).toEqual([
      { productId: MONTHLY, period: 'month', displayPrice: '5,99 €' },
      { productId: YEARLY, period: 'year', displayPrice: '22,99 €' },
    ]);
  });

  it('rejects when the store offers no plan', async () => {
    storeBillingModule.getProducts.mockResolvedValue([]);

    await expect(billing.getPlans()).rejects.toThrow('offers none of');
  });
});

describe('buy', () => {
  it('returns the entitlement and proof of a completed purchase', async () => {
    mockCompletedPurchase(buildTransaction());

    const result = await billing.buy(MONTHLY);

    expect(storeBillingModule.purchaseProduct).toHaveBeenCalledWith(MONTHLY);
    expect(result).toEqual({
      status: 'purchased',
      entitlement: {
        premium: true,
        productId: MONTHLY,
        expiresAt: null,
        proof: {
          store: Platform.select({ ios: 'apple', android: 'google' }),
          purchaseToken: 'token-1',
        },
      },
    });
  });

  it('finishes the transaction of a completed purchase', async () => {
    mockCompletedPurchase(buildTransaction());

    await billing.buy(MONTHLY);

    expect(storeBillingModule.finishTransaction.mock.calls).toEqual([['transaction-1']]);
  });

  it('reports the purchase when finishTransaction fails', async () => {
    mockCompletedPurchase(buildTransaction());
    storeBillingModule.finishTransaction.mockRejectedValue(new Error('network error'));

    const result = await billing.buy(MONTHLY);

    expect(result.status).toBe('purchased');
  });

  it.each(['cancelled', 'pending'])('returns the status %s', async (status) => {
    storeBillingModule.purchaseProduct.mockResolvedValue({ status });

    expect(await billing.buy(MONTHLY)).toEqual({ status });
  });

  it('returns pending for a transaction that awaits payment', async () => {
    mockCompletedPurchase(buildTransaction({ state: 'pending' }));

    expect(await billing.buy(MONTHLY)).toEqual({ status: 'pending' });
  });

  it('rejects an unverified transaction', async () => {
    mockCompletedPurchase(buildTransaction({ state: 'unverified' }));

    await expect(billing.buy(MONTHLY)).rejects.toThrow('has no verified transaction');
  });

  it('allows a retry after a failed purchase', async () => {
    mockCompletedPurchase(buildTransaction());
    storeBillingModule.purchaseProduct.mockRejectedValueOnce(new Error('payment declined'));

    await expect(billing.buy(MONTHLY)).rejects.toThrow('payment declined');
    await expect(billing.buy(MONTHLY)).resolves.toMatchObject({ status: 'purchased' });
  });

  it.each(['purchased', 'pending'])('sells no second plan while one is %s', async (state) => {
    storeBillingModule.getCurrentTransactions.mockResolvedValue([buildTransaction({ state })]);

    const result = await billing.buy(YEARLY);

    expect(result.status).toBe(state);
    expect(storeBillingModule.purchaseProduct).not.toHaveBeenCalled();
  });

  it('returns the existing subscription when the store reports alreadyOwned', async () => {
    storeBillingModule.purchaseProduct.mockResolvedValue({ status: 'alreadyOwned' });
    storeBillingModule.getCurrentTransactions
      .mockResolvedValueOnce([])
      .mockResolvedValue([buildTransaction()]);

    const result = await billing.buy(MONTHLY);

    expect(result).toMatchObject({ status: 'purchased', entitlement: { productId: MONTHLY } });
  });

  it('rejects a concurrent purchase', async () => {
    const events = new EventEmitter();
    storeBillingModule.purchaseProduct.mockReturnValue(
      once(events, 'cancel').then(() => ({ status: 'cancelled' })),
    );
    const firstPurchase = billing.buy(MONTHLY);

    const error = await billing.buy(YEARLY).catch((reason) => reason);
    events.emit('cancel');
    await firstPurchase;

    expect(error.message).toBe('another purchase is in progress');
  });
});
