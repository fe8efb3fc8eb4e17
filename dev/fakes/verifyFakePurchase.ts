import type { PurchaseVerifier } from '@boxturtle/server/entitlements/purchaseVerifier';

import { isFakePurchaseExpired, parseFakeToken, REVOCATION_PREFIX } from './fakePurchase';

const revokedTokens = new Set<string>();

/** Verifies the proofs that `createFakeBilling` issues. */
export const verifyFakePurchase: PurchaseVerifier = async ({ purchaseToken }) => {
  if (purchaseToken.startsWith(REVOCATION_PREFIX)) {
    revokedTokens.add(purchaseToken.slice(REVOCATION_PREFIX.length));
    return { status: 'invalid', reason: 'purchaseToken is a revocation' };
  }
  if (revokedTokens.has(purchaseToken)) {
    return { status: 'invalid', reason: 'purchaseToken is revoked' };
  }
  const purchase = parseFakeToken(purchaseToken);
  if (!purchase) return { status: 'invalid', reason: 'purchaseToken is not a fake purchase' };
  if (isFakePurchaseExpired(purchase)) {
    return { status: 'invalid', reason: `purchase expired at ${purchase.expiresAt.toISOString()}` };
  }
  return { status: 'valid', purchase };
};
