import { isEntitlementActive, type Entitlement } from '@boxturtle/domain';
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import type { StoreEntitlement } from '../../services/billing/billing';
import {
  EntitlementCache,
  getAccountEntitlementSetting,
  STORE_ENTITLEMENT_SETTING,
} from '../../services/entitlement/entitlementCache';
import { useForegroundEffect } from '../../shared/hooks/useAppStateEffect';
import { useRequiredContext } from '../../shared/hooks/useRequiredContext';
import { useToday } from '../common/TodayProvider';
import { useServices } from '../common/useServices';
import { useSettingsStore, useSettingValue } from '../common/useSetting';
import { useEntitlementAccount } from './useEntitlementAccount';

export interface ActiveEntitlement extends Entitlement {
  /** True when the account grants premium and this device's app store does not. */
  isFromAccount: boolean;
}

const IsPremiumContext = createContext(false);
const EntitlementCacheContext = createContext<EntitlementCache | null>(null);

export function useIsPremium(): boolean {
  return useContext(IsPremiumContext);
}

/** Returns null without premium. Unlike `useIsPremium`, it renders again after each refresh. */
export function useActiveEntitlement(): ActiveEntitlement | null {
  const today = useToday();
  const { userId } = useEntitlementAccount();
  const storeEntitlement = useSettingValue(STORE_ENTITLEMENT_SETTING);
  const accountEntitlement = useSettingValue(getAccountEntitlementSetting(userId));
  const entitlement = [storeEntitlement, accountEntitlement].find(
    (candidate) => candidate && isEntitlementActive(candidate, today),
  );
  return entitlement ? { ...entitlement, isFromAccount: entitlement !== storeEntitlement } : null;
}

/** Returns a function that queries the store, then updates the account. It never rejects. */
export function useRefreshEntitlement(): () => Promise<void> {
  const cache = useRequiredContext(EntitlementCacheContext, 'EntitlementCacheContext');
  const account = useEntitlementAccount();
  return () => cache.refreshEntitlements(account);
}

/** Returns a function that applies a purchase at once and posts its proof in the background. */
export function useSavePurchase(): (storeEntitlement: StoreEntitlement) => void {
  const cache = useRequiredContext(EntitlementCacheContext, 'EntitlementCacheContext');
  const account = useEntitlementAccount();
  return (storeEntitlement) => void cache.savePurchase(storeEntitlement, account);
}

export function EntitlementProvider({ children }: PropsWithChildren): ReactElement {
  const { billing, network } = useServices();
  const settingsStore = useSettingsStore();
  const account = useEntitlementAccount();
  const isPremium = useActiveEntitlement() !== null;
  const [cache] = useState(() => new EntitlementCache(billing, settingsStore));

  const startRefresh = (): void => void cache.refreshEntitlements(account);
  const handleChange = useEffectEvent(startRefresh);
  useForegroundEffect(startRefresh);
  useEffect(() => handleChange(), [account.apiClient]);
  useEffect(() => billing.subscribeToTransactions(() => handleChange()), [billing]);
  useEffect(
    () =>
      network.subscribeToConnectivity((isOnline) => {
        if (isOnline) handleChange();
      }),
    [network],
  );

  return (
    <EntitlementCacheContext value={cache}>
      <IsPremiumContext value={isPremium}>{children}</IsPremiumContext>
    </EntitlementCacheContext>
  );
}
