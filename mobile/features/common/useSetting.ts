import { createContext, useSyncExternalStore } from 'react';
import type { Setting, SettingsStore } from '../../services/settings/settingsStore';
import { useRequiredContext } from '../../shared/hooks/useRequiredContext';
import { SAVE_ERROR_MESSAGE, useReportError } from './useReportError';

export const SettingsStoreContext = createContext<SettingsStore | null>(null);

export function useSettingsStore(): SettingsStore {
  return useRequiredContext(SettingsStoreContext, 'SettingsStoreContext');
}

export function useSettingValue<Value>(setting: Setting<Value>): Value {
  const store = useSettingsStore();
  return useSyncExternalStore(store.subscribeToChanges, () => store.getValue(setting));
}

export function useSetting<Value>(setting: Setting<Value>): [Value, (value: Value) => void] {
  const store = useSettingsStore();
  const reportError = useReportError();
  const setValue = (value: Value): void => {
    store
      .setValue(setting, value)
      .catch((error: unknown) => reportError(error, SAVE_ERROR_MESSAGE));
  };
  return [useSettingValue(setting), setValue];
}
