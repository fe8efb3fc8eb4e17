import type { EntitlementAccount } from '../../services/entitlement/entitlementCache';

/** Returns null while no account is signed in. */
export function useEntitlementAccount(): EntitlementAccount | null {
  return null;
}
