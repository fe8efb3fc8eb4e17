import type { EntitlementStatus, PurchaseProof } from '@boxturtle/domain';
import { and, desc, eq, lt, lte, or, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../database/database';
import { purchases } from '../database/schema';
import { addMilliseconds, DAY_MS } from '../time';

type Purchase = typeof purchases.$inferSelect;

/** Returns the status of the user's purchase that expires last. */
export async function getEntitlementStatus(
  executor: QueryExecutor,
  userId: string,
  now: Date,
): Promise<EntitlementStatus> {
  const [purchase] = await executor
    .select({ productId: purchases.productId, expiresAt: purchases.expiresAt })
    .from(purchases)
    .where(eq(purchases.userId, userId))
    .orderBy(desc(purchases.expiresAt))
    .limit(1);
  if (!purchase) return { premium: false, productId: null, expiresAt: null };
  const { productId, expiresAt } = purchase;
  return { premium: expiresAt > now, productId, expiresAt: expiresAt.toISOString() };
}

/** Inserts `purchase`, or transfers the stored one to `purchase.userId`. */
export async function claimPurchase(executor: QueryExecutor, purchase: Purchase): Promise<void> {
  await executor
    .insert(purchases)
    .values(purchase)
    .onConflictDoUpdate({
      target: [purchases.store, purchases.purchaseId],
      set: { userId: purchase.userId },
    });
}

/** Updates the user's stored purchase, unless `purchase` is the token of an earlier period. */
export async function updatePurchase(executor: QueryExecutor, purchase: Purchase): Promise<void> {
  const { userId, store, purchaseId, ...values } = purchase;
  await executor
    .update(purchases)
    .set(values)
    .where(
      and(
        eq(purchases.userId, userId),
        eq(purchases.store, store),
        eq(purchases.purchaseId, purchaseId),
        or(
          eq(purchases.purchaseToken, values.purchaseToken),
          lte(purchases.expiresAt, values.expiresAt),
        ),
      ),
    );
}

/** Expires the user's purchase that was stored with `proof`, if there is one. */
export async function revokePurchase(
  executor: QueryExecutor,
  userId: string,
  proof: PurchaseProof,
  now: Date,
): Promise<void> {
  await executor
    .update(purchases)
    .set({ expiresAt: sql`least(${purchases.expiresAt}, ${now})`, verifiedAt: now })
    .where(
      and(
        eq(purchases.userId, userId),
        eq(purchases.store, proof.store),
        eq(purchases.purchaseToken, proof.purchaseToken),
      ),
    );
}

/** Returns the proofs that were last verified over a day ago, or before an expiry that has passed. */
export function listStaleProofs(
  executor: QueryExecutor,
  userId: string,
  now: Date,
): Promise<PurchaseProof[]> {
  const { verifiedAt, expiresAt } = purchases;
  const isStale = or(
    lte(verifiedAt, addMilliseconds(now, -DAY_MS)),
    and(lt(verifiedAt, expiresAt), lte(expiresAt, now)),
  );
  return executor
    .select({ store: purchases.store, purchaseToken: purchases.purchaseToken })
    .from(purchases)
    .where(and(eq(purchases.userId, userId), isStale));
}
