import type { ApiClient } from '@boxturtle/mobile/services/api/apiClient';
import { REVOCATION_PREFIX } from '../fakes/fakePurchase';

/**
 * Ends the account's purchases with `revokedTokens`. The first request marks a token as revoked in
 * `verifyFakePurchase`; the second makes the server verify that token again.
 */
export async function reportRevocations(
  apiClient: ApiClient,
  revokedTokens: string[],
): Promise<void> {
  for (const token of revokedTokens) {
    await apiClient.submitPurchase({ store: 'apple', purchaseToken: REVOCATION_PREFIX + token });
    await apiClient.submitPurchase({ store: 'apple', purchaseToken: token });
  }
}
