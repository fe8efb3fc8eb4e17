import type { EntitlementStatus, PurchaseProof } from '@boxturtle/domain';

export interface Plan {
  productId: string;
  period: 'month' | 'year';
  /** Localized by the store, for example "$4.99". */
  displayPrice: string;
}

export interface StoreEntitlement extends EntitlementStatus {
  /** Null when `premium` is false. */
  proof: PurchaseProof | null;
}

export type PurchaseResult =
  | { status: 'purchased'; entitlement: StoreEntitlement }
  | { status: 'pending' }
  | { status: 'cancelled' };

/** The app store's billing. A promise rejects when the store is unreachable or reports a failure. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  buy(productId: string): Promise<PurchaseResult>;
  restore(): Promise<StoreEntitlement>;
  getEntitlement(): Promise<StoreEntitlement>;
  /** Calls `listener` after a transaction arrives outside `buy`. Returns the unsubscribe function. */
  subscribeToTransactions(listener: () => void): () => void;
  openSubscriptionPage(): Promise<void>;
}
