import type { ServerContext } from '../serverContext';
import { addMilliseconds, DAY_MS } from '../time';
import { listProofsVerifiedBefore, revokePurchase, updatePurchase } from './purchaseQueries';

/**
 * Verifies again the user's purchases that were last verified over a day ago, to detect renewals
 * and refunds that no device posted. An unavailable store leaves a purchase unchanged.
 */
export async function reverifyPurchases(context: ServerContext, userId: string): Promise<void> {
  const { database, verifyPurchase, getNow } = context;
  const now = getNow();
  const proofs = await listProofsVerifiedBefore(database, userId, addMilliseconds(now, -DAY_MS));
  for (const proof of proofs) {
    const result = await verifyPurchase(proof);
    if (result.status === 'valid') {
      await updatePurchase(database, { ...proof, ...result.purchase, userId, verifiedAt: now });
    } else if (result.status === 'invalid') {
      await revokePurchase(database, userId, proof, now);
    }
  }
}
