import { PREMIUM_PRODUCT_IDS, type Store } from '@boxturtle/domain';
import { Mutex, tryAcquire } from 'async-mutex';
import { getNetworkStateAsync } from 'expo-network';
import { Linking, Platform } from 'react-native';

import { storeBillingModule, type StoreTransaction } from '../../modules/store-billing';
import type { Billing, Plan, PurchaseResult, StoreEntitlement } from './billing';

const STORE: Store = Platform.OS === 'ios' ? 'apple' : 'google';

const SUBSCRIPTION_PAGE_URLS: Record<Store, string> = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};

const PLAN_PERIODS: Record<(typeof PREMIUM_PRODUCT_IDS)[number], Plan['period']> = {
  'boxturtle.premium.monthly': 'month',
  'boxturtle.premium.yearly': 'year',
};

async function getPlans(): Promise<Plan[]> {
  const products = await storeBillingModule.getProducts(PREMIUM_PRODUCT_IDS);
  const plans = PREMIUM_PRODUCT_IDS.flatMap((productId) => {
    const product = products.find((candidate) => candidate.productId === productId);
    return product ? [{ ...product, period: PLAN_PERIODS[productId] }] : [];
  });
  if (plans.length === 0) {
    throw new Error(`store "${STORE}" offers none of ${PREMIUM_PRODUCT_IDS.join(', ')}`);
  }
  return plans;
}

function findPremiumTransaction(
  transactions: StoreTransaction[],
  expectedState: StoreTransaction['state'],
): StoreTransaction | undefined {
  return transactions.find(
    ({ productId, state }) => productId in PLAN_PERIODS && state === expectedState,
  );
}

function findEntitlement(transactions: StoreTransaction[]): StoreEntitlement | null {
  const transaction = findPremiumTransaction(transactions, 'purchased');
  if (!transaction) return null;
  const { productId, purchaseToken, expiresAtMs = 0 } = transaction;
  // A current transaction with a past `expiresAtMs` is in a billing grace period of unknown length.
  const expiresAt = expiresAtMs > Date.now() ? new Date(expiresAtMs).toISOString() : null;
  return { premium: true, productId, expiresAt, proof: { store: STORE, purchaseToken } };
}

function findPurchaseResult(transactions: StoreTransaction[]): PurchaseResult | null {
  const entitlement = findEntitlement(transactions);
  if (entitlement) return { status: 'purchased', entitlement };
  return findPremiumTransaction(transactions, 'pending') ? { status: 'pending' } : null;
}

/** Never rejects: a failure must not withhold a paid entitlement, and the next call retries. */
async function finishTransactions(): Promise<void> {
  const transactions = await storeBillingModule.getUnfinishedTransactions().catch(() => []);
  await Promise.allSettled(
    transactions
      .filter(({ state }) => state === 'purchased')
      .map(({ transactionId }) => storeBillingModule.finishTransaction(transactionId)),
  );
}

async function loadTransactions(): Promise<StoreTransaction[]> {
  const transactions = await storeBillingModule.getCurrentTransactions();
  await finishTransactions();
  return transactions;
}

async function assertStoreReachable(): Promise<void> {
  const { isInternetReachable } = await getNetworkStateAsync();
  if (isInternetReachable === false) throw new Error(`store "${STORE}" is unreachable offline`);
  await storeBillingModule.getProducts(PREMIUM_PRODUCT_IDS);
}

async function getEntitlement(): Promise<StoreEntitlement> {
  const entitlement = findEntitlement(await loadTransactions());
  if (entitlement) return entitlement;
  // Offline, the store answers from a local cache that can lack the latest renewal.
  await assertStoreReachable();
  return { premium: false, productId: null, expiresAt: null, proof: null };
}

async function restoreEntitlement(): Promise<StoreEntitlement> {
  const entitlement = findEntitlement(await loadTransactions());
  if (entitlement) return entitlement;
  await storeBillingModule.syncTransactions?.();
  return getEntitlement();
}

async function buyPlan(productId: string): Promise<PurchaseResult> {
  // Google Play would bill a second plan in addition to the existing one.
  const existingPurchase = findPurchaseResult(await loadTransactions());
  if (existingPurchase) return existingPurchase;

  const result = await storeBillingModule.purchaseProduct(productId);
  if (result.status === 'cancelled' || result.status === 'pending') {
    return { status: result.status };
  }
  const transactions =
    result.status === 'completed'
      ? result.transactions
      : await storeBillingModule.getCurrentTransactions();
  const purchase = findPurchaseResult(transactions);
  if (!purchase) throw new Error(`productId "${productId}" has no verified transaction`);
  await finishTransactions();
  return purchase;
}

export function createStoreBilling(): Billing {
  const purchaseMutex = tryAcquire(new Mutex(), new Error('another purchase is in progress'));

  return {
    getPlans,
    getEntitlement,
    restore: restoreEntitlement,
    buy: (productId) => purchaseMutex.runExclusive(() => buyPlan(productId)),
    subscribeToTransactions(listener) {
      const subscription = storeBillingModule.addListener('onTransactionUpdate', () => {
        void finishTransactions().then(listener);
      });
      return () => subscription.remove();
    },
    async openSubscriptionPage() {
      await Linking.openURL(SUBSCRIPTION_PAGE_URLS[STORE]);
    },
  };
}
