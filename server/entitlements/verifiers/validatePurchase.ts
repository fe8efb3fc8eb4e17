import { PREMIUM_PRODUCT_IDS } from '@boxturtle/domain';

import type { VerificationResult, VerifiedPurchase } from '../purchaseVerifier';

/** Checks the product and expiry of a `purchase` that its store has authenticated. */
export function validatePurchase(purchase: VerifiedPurchase): VerificationResult {
  const { productId, expiresAt } = purchase;
  if (!PREMIUM_PRODUCT_IDS.some((premiumProductId) => premiumProductId === productId)) {
    return { status: 'invalid', reason: `productId "${productId}" is not a premium product` };
  }
  if (expiresAt.getTime() <= Date.now()) {
    return { status: 'invalid', reason: `purchase expired at ${expiresAt.toISOString()}` };
  }
  return { status: 'valid', purchase };
}
