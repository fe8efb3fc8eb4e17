import {
  createContext,
  useContext,
  useEffect,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import type { Setting } from '../../services/settings/settingsStore';
import { useServices } from '../common/useServices';
import { useSettingsStore, useSettingValue } from '../common/useSetting';
import type { Entitlement } from '@boxturtle/domain';

export const ENTITLEMENT_SETTING: Setting<Entitlement | null> = {
  key: 'entitlement',
  defaultValue: null,
};

const IsPremiumContext = createContext(false);

export function useIsPremium(): boolean {
  return useContext(IsPremiumContext);
}

export function EntitlementProvider({ children }: PropsWithChildren): ReactElement {
  const { billing } = useServices();
  const settingsStore = useSettingsStore();
  const entitlement = useSettingValue(ENTITLEMENT_SETTING);

  useEffect(() => {
    const refreshEntitlement = async (): Promise<void> => {
      const [result] = await Promise.allSettled([billing.getEntitlement()]);
      if (result.status === 'rejected') return;
      const { premium, productId, expiresAt } = result.value;
      const checkedAt = new Date().toISOString();
      await settingsStore.setValue(ENTITLEMENT_SETTING, {
        premium,
        productId,
        expiresAt,
        checkedAt,
        source: 'store',
      });
    };
    void refreshEntitlement();
    return billing.subscribeToTransactions(refreshEntitlement);
  }, [billing, settingsStore]);

  return <IsPremiumContext value={entitlement?.premium ?? false}>{children}</IsPremiumContext>;
}
