import { addDays, getLocalDate, type CalendarDate } from '../dates';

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

/** A subscription usually renews at `expiresAt`, which an offline device cannot observe. */
const OFFLINE_GRACE_PERIOD_DAYS = 30;

/** A null `expiresAt` never expires: only a successful check can end that entitlement. */
export function isEntitlementActive(
  { premium, expiresAt }: EntitlementStatus,
  today: CalendarDate,
): boolean {
  if (!premium || expiresAt === null) return premium;
  return today <= addDays(getLocalDate(expiresAt), OFFLINE_GRACE_PERIOD_DAYS);
}

/**
 * Returns whether the store reports a purchase or renewal that the account lacks. Google reports no
 * `expiresAt` and keeps its token, so its renewal is detected when `accountStatus` has expired.
 */
export function isAccountStatusOutdated(
  accountStatus: EntitlementStatus,
  storeStatus: EntitlementStatus,
): boolean {
  if (!storeStatus.premium) return false;
  if (!accountStatus.premium) return true;
  if (storeStatus.expiresAt === null || accountStatus.expiresAt === null) return false;
  return storeStatus.expiresAt > accountStatus.expiresAt;
}
