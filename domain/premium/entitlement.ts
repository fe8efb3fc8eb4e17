export const PREMIUM_PRODUCT_IDS = [
  'boxturtle.premium.monthly',
  'boxturtle.premium.yearly',
] as const;

export const STORES = ['apple', 'google'] as const;
export type Store = (typeof STORES)[number];

/** The body of `POST /entitlement`. For Apple, `purchaseToken` is the signed transaction (JWS). */
export interface PurchaseProof {
  store: Store;
  purchaseToken: string;
}

/** The response of `POST /entitlement` and `GET /entitlement`. */
export interface EntitlementStatus {
  premium: boolean;
  productId: string | null;
  expiresAt: string | null;
}

export interface Entitlement extends EntitlementStatus {
  source: 'store' | 'cache';
  checkedAt: string;
}
