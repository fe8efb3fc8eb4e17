import { getNetworkStateAsync } from 'expo-network';
import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';

export const MONTHLY = 'boxturtle.premium.monthly';
export const YEARLY = 'boxturtle.premium.yearly';

export const nativeEvents = new EventEmitter();
export const storeBillingModule = {};

export function buildTransaction(overrides = {}) {
  return {
    transactionId: 'transaction-1',
    productId: MONTHLY,
    purchaseToken: 'token-1',
    state: 'purchased',
    ...overrides,
  };
}

/** Resets the mock to a reachable store that offers both plans and has no transactions. */
export function resetStoreBillingMock() {
  getNetworkStateAsync.mockResolvedValue({ isInternetReachable: true });
  nativeEvents.removeAllListeners();
  Object.assign(storeBillingModule, {
    getProducts: jest.fn().mockResolvedValue([
      { productId: YEARLY, displayPrice: '22,99 €' },
      { productId: MONTHLY, displayPrice: '5,99 €' },
    ]),
    purchaseProduct: jest.fn(),
    getCurrentTransactions: jest.fn().mockResolvedValue([]),
    getUnfinishedTransactions: jest.fn().mockResolvedValue([]),
    finishTransaction: jest.fn().mockResolvedValue(undefined),
    syncTransactions: Platform.select({ ios: jest.fn().mockResolvedValue(undefined) }),
    addListener(eventName, listener) {
      nativeEvents.on(eventName, listener);
      return { remove: () => nativeEvents.off(eventName, listener) };
    },
  });
}
