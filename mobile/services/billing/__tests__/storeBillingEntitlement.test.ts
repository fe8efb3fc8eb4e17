import { setImmediate as flushPromises } from 'node:timers/promises';
import { getNetworkStateAsync } from 'expo-network';
import { Linking, Platform } from 'react-native';

import { createStoreBilling } from '../storeBilling';
import {
  buildTransaction,
  nativeEvents,
  resetStoreBillingMock,
  storeBillingModule,
} from './support/storeBillingMock';

jest.mock('../../../modules/store-billing', () => jest.requireActual('./support/storeBillingMock'));
jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));

const NO_ENTITLEMENT = { premium: false, productId: null, expiresAt: null, proof: null };
const billing = createStoreBilling();

function mockCurrentTransaction(overrides) {
  storeBillingModule.getCurrentTransactions.mockResolvedValue([buildTransaction(overrides)]);
}

beforeEach(resetStoreBillingMock);

describe('getEntitlement', () => {
  it.each([
    ['a future expiry', Date.parse('2100-01-01T00:00:00Z'), '2100-01-01T00:00:00.000Z'],
    ['a past expiry in the grace period', Date.parse('2020-01-01T00:00:00Z'), null],
    ['no expiry', undefined, null],
  ])('grants premium for a current transaction with %s', async (_, expiresAtMs, expiresAt) => {
    mockCurrentTransaction({ expiresAtMs });

    expect(await billing.getEntitlement()).toMatchObject({ premium: true, expiresAt });
  });

  it.each([{ state: 'pending' }, { state: 'unverified' }, { productId: 'other.product' }])(
    'grants nothing for a transaction with %j',
    async (overrides) => {
      mockCurrentTransaction(overrides);

      expect(await billing.getEntitlement()).toEqual(NO_ENTITLEMENT);
    },
  );

  it('grants premium offline from a cached transaction', async () => {
    getNetworkStateAsync.mockResolvedValue({ isInternetReachable: false });
    mockCurrentTransaction();

    expect(await billing.getEntitlement()).toMatchObject({ premium: true });
  });

  it('rejects an empty result while the device is offline', async () => {
    getNetworkStateAsync.mockResolvedValue({ isInternetReachable: false });

    await expect(billing.getEntitlement()).rejects.toThrow('unreachable');
  });

  it.each(['getProducts', 'getCurrentTransactions'])('rejects when %s fails', async (method) => {
    storeBillingModule[method].mockRejectedValue(new Error('network error'));

    await expect(billing.getEntitlement()).rejects.toThrow('network error');
  });

  it('grants premium when getUnfinishedTransactions fails', async () => {
    mockCurrentTransaction();
    storeBillingModule.getUnfinishedTransactions.mockRejectedValue(new Error('network error'));

    expect(await billing.getEntitlement()).toMatchObject({ premium: true });
  });

  it('finishes only purchased transactions', async () => {
    storeBillingModule.getUnfinishedTransactions.mockResolvedValue([
      buildTransaction({ transactionId: '1' }),
      buildTransaction({ transactionId: '2', state: 'pending' }),
      buildTransaction({ transactionId: '3', state: 'unverified' }),
      buildTransaction({ transactionId: '4' }),
    ]);

    await billing.getEntitlement();

    expect(storeBillingModule.finishTransaction.mock.calls).toEqual([['1'], ['4']]);
  });
});

describe('restore', () => {
  it('returns no entitlement without a subscription', async () => {
    expect(await billing.restore()).toEqual(NO_ENTITLEMENT);
  });

  it('returns a subscription that syncTransactions downloads', async () => {
    storeBillingModule.syncTransactions = async () => mockCurrentTransaction();

    expect(await billing.restore()).toMatchObject({ premium: true });
  });

  it('skips the authentication prompt when the device has the subscription', async () => {
    storeBillingModule.syncTransactions = jest.fn();
    mockCurrentTransaction();

    const entitlement = await billing.restore();

    expect(entitlement.premium).toBe(true);
    expect(storeBillingModule.syncTransactions).not.toHaveBeenCalled();
  });

  it('rejects when syncTransactions fails', async () => {
    storeBillingModule.syncTransactions = jest.fn().mockRejectedValue(new Error('network error'));

    await expect(billing.restore()).rejects.toThrow('network error');
  });
});

describe('subscribeToTransactions', () => {
  it('finishes a later transaction and calls the listener', async () => {
    const listener = jest.fn();
    billing.subscribeToTransactions(listener);
    storeBillingModule.getUnfinishedTransactions.mockResolvedValue([buildTransaction()]);

    nativeEvents.emit('onTransactionUpdate');
    await flushPromises();

    expect(storeBillingModule.finishTransaction).toHaveBeenCalledWith('transaction-1');
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('does not call an unsubscribed listener', async () => {
    const listener = jest.fn();
    const unsubscribe = billing.subscribeToTransactions(listener);
    unsubscribe();

    nativeEvents.emit('onTransactionUpdate');
    await flushPromises();

    expect(listener).not.toHaveBeenCalled();
  });
});

it('opens the subscription page of the platform store', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

  await billing.openSubscriptionPage();

  expect(openUrl).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://apps.apple.com/account/subscriptions',
      android: 'https://play.google.com/store/account/subscriptions',
    }),
  );
});
