import type { ServerContext } from '../serverContext';
import { listStaleProofs, revokePurchase, updatePurchase } from './purchaseQueries';

/**
 * Verifies the user's stale proofs again, to detect renewals and refunds that no device posted. An
 * unavailable store leaves a purchase unchanged.
 */
export async function reverifyPurchases(context: ServerContext, userId: string): Promise<void> {
  const { database, verifyPurchase, getNow } = context;
  const now = getNow();
  const proofs = await listStaleProofs(database, userId, now);
  for (const proof of proofs) {
    const result = await verifyPurchase(proof);
    if (result.status === 'valid') {
      await updatePurchase(database, { ...proof, ...result.purchase, userId, verifiedAt: now });
    } else if (result.status === 'invalid') {
      await revokePurchase(database, userId, proof, now);
    }
  }
}
