import { formatDate, getLocalDate, type CalendarDate } from '@boxturtle/domain';
import type { ActiveEntitlement } from './EntitlementProvider';

/** The stores do not report whether a subscription will renew, so the text promises no renewal. */
export function describeEntitlement(
  { expiresAt, isFromAccount }: ActiveEntitlement,
  today: CalendarDate,
): string {
  if (isFromAccount) return 'Included with your account';
  if (expiresAt === null) return 'Everything is unlocked';
  const expiryDate = getLocalDate(expiresAt);
  if (expiryDate < today) return 'Go online to confirm your renewal';
  return `Paid through ${formatDate(expiryDate, 'monthDayYear')}`;
}
