import { useSyncExternalStore } from 'react';
import { getLastSyncedAtSetting } from '../../services/sync/syncContext';
import { SyncStatusStore, type SyncStatus } from '../../services/sync/syncStatus';
import { useAccountStorage } from '../common/useAccountStorage';
import { useSettingValue } from '../common/useSetting';
import { useSyncEngine } from './SyncProvider';

const SIGNED_OUT_STATUS_STORE = new SyncStatusStore();

/** Subscribes to one `field`, so that photo progress renders only the components that show it. */
export function useSyncStatus<Field extends keyof SyncStatus>(field: Field): SyncStatus[Field] {
  const store = useSyncEngine()?.statusStore ?? SIGNED_OUT_STATUS_STORE;
  return useSyncExternalStore(store.subscribeToChanges, () => store.getStatus()[field]);
}

export function useLastSyncedAt(): string | null {
  return useSettingValue(getLastSyncedAtSetting(useAccountStorage().storageName));
}
