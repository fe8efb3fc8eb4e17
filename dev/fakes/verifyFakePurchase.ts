import type { PurchaseVerifier } from '@boxturtle/server/entitlements/purchaseVerifier';

import { isFakePurchaseExpired, parseFakeToken } from './fakePurchase';

/** Verifies the proofs that `createFakeBilling` issues. */
export const verifyFakePurchase: PurchaseVerifier = async ({ purchaseToken }) => {
  const purchase = parseFakeToken(purchaseToken);
  if (!purchase) return { status: 'invalid', reason: 'purchaseToken is not a fake purchase' };
  if (isFakePurchaseExpired(purchase)) {
    return { status: 'invalid', reason: `purchase expired at ${purchase.expiresAt.toISOString()}` };
  }
  return { status: 'valid', purchase };
};
