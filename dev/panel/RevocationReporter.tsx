import { useApiClient } from '@boxturtle/mobile/features/account/SessionProvider';
import { useRefreshEntitlement } from '@boxturtle/mobile/features/premium/EntitlementProvider';
import { useEffect, useEffectEvent } from 'react';
import type { FakeBilling } from '../fakes/fakeBilling';
import { reportRevocations } from './reportRevocations';

/** Extends `billing.expirePremium` to the account: the dev server cannot query the fake store. */
export function RevocationReporter({ billing }: { billing: FakeBilling }): null {
  const apiClient = useApiClient();
  const refreshEntitlement = useRefreshEntitlement();

  const updateAccount = useEffectEvent(async () => {
    const revokedTokens = await billing.getRevokedTokens();
    if (!apiClient || revokedTokens.length === 0) return;
    await reportRevocations(apiClient, revokedTokens);
    await refreshEntitlement();
  });

  useEffect(() => {
    void updateAccount();
    return billing.subscribeToTransactions(() => void updateAccount());
  }, [billing, apiClient]);
  return null;
}
