import { PREMIUM_PRODUCT_IDS } from '@boxturtle/domain';
import type {
  Billing,
  Plan,
  PurchaseResult,
  StoreEntitlement,
} from '@boxturtle/mobile/services/billing/billing';
import type { KeyValueStorage } from '@boxturtle/mobile/services/storage/keyValueStorage';

import { createEmitter } from './emitter';
import { formatFakeToken, isFakePurchaseExpired, parseFakeToken } from './fakePurchase';

export type FakePurchaseOutcome = 'succeed' | 'cancel' | 'fail' | 'pending';

export interface FakeBilling extends Billing {
  /** Applies to the next `buy` call only; later calls succeed. */
  setNextOutcome(outcome: FakePurchaseOutcome): void;
  getNextOutcome(): FakePurchaseOutcome;
  setReachable(isReachable: boolean): void;
  isReachable(): boolean;
  /** Starts a yearly subscription outside `buy`. */
  grantPremium(): Promise<void>;
  /** Does nothing when no purchase is pending. */
  completePendingPurchase(): Promise<void>;
  expirePremium(): Promise<void>;
  /** Returns the tokens that `expirePremium` or a later purchase ended before their expiry. */
  getRevokedTokens(): Promise<string[]>;
}

const [MONTHLY_PRODUCT_ID, YEARLY_PRODUCT_ID] = PREMIUM_PRODUCT_IDS;
const PLANS: Plan[] = [
  { productId: MONTHLY_PRODUCT_ID, period: 'month', displayPrice: '$4.99' },
  { productId: YEARLY_PRODUCT_ID, period: 'year', displayPrice: '$19.99' },
];
const DAY_MS = 86_400_000;
const PERIOD_MS = { month: 30 * DAY_MS, year: 365 * DAY_MS };
const PURCHASE_TOKEN_KEY = 'fakeBilling.purchaseToken';
const REVOKED_TOKENS_KEY = 'fakeBilling.revokedTokens';
const PENDING_PRODUCT_KEY = 'fakeBilling.pendingProductId';

function getPlan(productId: string): Plan {
  const plan = PLANS.find((candidate) => candidate.productId === productId);
  if (!plan) throw new RangeError(`productId "${productId}" is not a plan`);
  return plan;
}

export function createFakeBilling(storage: KeyValueStorage): FakeBilling {
  const transactionEmitter = createEmitter<void>();
  let nextOutcome: FakePurchaseOutcome = 'succeed';
  let isStoreReachable = true;

  function assertReachable(): void {
    if (!isStoreReachable) throw new Error('fake store is unreachable');
  }

  async function getRevokedTokens(): Promise<string[]> {
    return JSON.parse((await storage.getItem(REVOKED_TOKENS_KEY)) ?? '[]');
  }

  async function revokePurchase(): Promise<void> {
    const purchaseToken = await storage.getItem(PURCHASE_TOKEN_KEY);
    if (purchaseToken === null) return;
    const revokedTokens = [...(await getRevokedTokens()), purchaseToken];
    await storage.setItem(REVOKED_TOKENS_KEY, JSON.stringify(revokedTokens));
    await storage.removeItem(PURCHASE_TOKEN_KEY);
  }

  async function savePurchase({ productId, period }: Plan): Promise<void> {
    await revokePurchase();
    const purchaseId = Math.random().toString(36).slice(2);
    const expiresAt = new Date(Date.now() + PERIOD_MS[period]);
    await storage.setItem(
      PURCHASE_TOKEN_KEY,
      formatFakeToken({ purchaseId, productId, expiresAt }),
    );
    await storage.removeItem(PENDING_PRODUCT_KEY);
  }

  async function getEntitlement(): Promise<StoreEntitlement> {
    assertReachable();
    const purchaseToken = (await storage.getItem(PURCHASE_TOKEN_KEY)) ?? '';
    const purchase = parseFakeToken(purchaseToken);
    if (!purchase || isFakePurchaseExpired(purchase)) {
      return { premium: false, productId: null, expiresAt: null, proof: null };
    }
    return {
      premium: true,
      productId: purchase.productId,
      expiresAt: purchase.expiresAt.toISOString(),
      proof: { store: 'apple', purchaseToken },
    };
  }

  async function buyPlan(productId: string): Promise<PurchaseResult> {
    assertReachable();
    const plan = getPlan(productId);
    const outcome = nextOutcome;
    nextOutcome = 'succeed';
    switch (outcome) {
      case 'succeed':
        await savePurchase(plan);
        return { status: 'purchased', entitlement: await getEntitlement() };
      case 'pending':
        await storage.setItem(PENDING_PRODUCT_KEY, productId);
        return { status: 'pending' };
      case 'cancel':
        return { status: 'cancelled' };
      case 'fail':
        throw new Error(`fake purchase of productId "${productId}" failed`);
    }
  }

  return {
    buy: buyPlan,
    restore: getEntitlement,
    getEntitlement,
    async getPlans() {
      assertReachable();
      return PLANS;
    },
    subscribeToTransactions: transactionEmitter.subscribe,
    async openSubscriptionPage() {
      assertReachable();
    },
    setNextOutcome(outcome) {
      nextOutcome = outcome;
    },
    setReachable(isReachable) {
      isStoreReachable = isReachable;
    },
    getNextOutcome: () => nextOutcome,
    isReachable: () => isStoreReachable,
    getRevokedTokens,
    async grantPremium() {
      await savePurchase(getPlan(YEARLY_PRODUCT_ID));
      transactionEmitter.emit();
    },
    async completePendingPurchase() {
      const productId = await storage.getItem(PENDING_PRODUCT_KEY);
      if (productId === null) return;
      await savePurchase(getPlan(productId));
      transactionEmitter.emit();
    },
    async expirePremium() {
      await revokePurchase();
      transactionEmitter.emit();
    },
  };
}
