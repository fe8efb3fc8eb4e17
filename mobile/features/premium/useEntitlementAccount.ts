import type { EntitlementAccount } from '../../services/entitlement/entitlementCache';
import { useApiClient, useSession } from '../account/SessionProvider';

/** An expired session keeps its `userId`, and so its cached entitlement. */
export function useEntitlementAccount(): EntitlementAccount {
  const session = useSession();
  const apiClient = useApiClient();
  return { userId: session.status === 'signedOut' ? null : session.userId, apiClient };
}
