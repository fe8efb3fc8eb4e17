import type { PurchaseProof } from '@boxturtle/domain';

export interface VerifiedPurchase {
  /** Identifies the subscription across renewals, within its store. */
  purchaseId: string;
  productId: string;
  expiresAt: Date;
}

/** `unavailable` is temporary: the store did not answer. `reason` contains no token. */
export type VerificationResult =
  | { status: 'valid'; purchase: VerifiedPurchase }
  | { status: 'invalid'; reason: string }
  | { status: 'unavailable'; reason: string };

export type PurchaseVerifier = (proof: PurchaseProof) => Promise<VerificationResult>;
