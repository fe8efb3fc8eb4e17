import { randomUUID } from 'node:crypto';
import type { PurchaseProof } from '@boxturtle/domain';
import { formatFakeToken } from '../fakes/fakePurchase';

/** Returns a body for `POST /entitlement` that a dev server accepts as a new premium purchase. */
export function buildPurchaseProof(): PurchaseProof {
  const purchaseToken = formatFakeToken({
    purchaseId: randomUUID(),
    productId: 'boxturtle.premium.yearly',
    expiresAt: new Date('2100-01-01T00:00:00Z'),
  });
  return { store: 'apple', purchaseToken };
}
