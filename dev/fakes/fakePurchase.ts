import { PREMIUM_PRODUCT_IDS } from '@boxturtle/domain';

export interface FakePurchase {
  purchaseId: string;
  productId: string;
  expiresAt: Date;
}

/** Precedes a token to tell `verifyFakePurchase` that the fake store has revoked it. */
export const REVOCATION_PREFIX = 'revoke:';

const TOKEN_PATTERN = /^fake:([\w-]+):([\w.]+):(\d{1,15})$/;

export function formatFakeToken({ purchaseId, productId, expiresAt }: FakePurchase): string {
  return `fake:${purchaseId}:${productId}:${expiresAt.getTime()}`;
}

/** Returns null when `purchaseToken` is malformed or names an unknown product. */
export function parseFakeToken(purchaseToken: string): FakePurchase | null {
  const [, purchaseId, tokenProductId, expiresAtMs] = TOKEN_PATTERN.exec(purchaseToken) ?? [];
  const productId = PREMIUM_PRODUCT_IDS.find((id) => id === tokenProductId);
  if (!purchaseId || !productId) return null;
  return { purchaseId, productId, expiresAt: new Date(Number(expiresAtMs)) };
}

export function isFakePurchaseExpired(purchase: FakePurchase): boolean {
  return purchase.expiresAt.getTime() <= Date.now();
}
