import { useQueryClient } from '@tanstack/react-query';
import {
  createContext,
  useContext,
  useEffect,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { SyncEngine } from '../../services/sync/syncEngine';
import { useBackgroundEffect, useForegroundEffect } from '../../shared/hooks/useAppStateEffect';
import { useApiClient } from '../account/SessionProvider';
import { useAccountStorage } from '../common/useAccountStorage';
import { useServices } from '../common/useServices';
import { useSettingsStore } from '../common/useSetting';

const SyncEngineContext = createContext<SyncEngine | null>(null);

/** Returns null unless signed in. */
export function useSyncEngine(): SyncEngine | null {
  return useContext(SyncEngineContext);
}

function useCreateEngine(): SyncEngine | null {
  const transport = useApiClient();
  const storage = useAccountStorage();
  const settingsStore = useSettingsStore();
  const queryClient = useQueryClient();
  if (!transport) return null;

  const refreshPhotos = (): void => void queryClient.invalidateQueries({ queryKey: ['photoUri'] });
  return new SyncEngine({ ...storage, transport, settingsStore }, refreshPhotos);
}

/** Keeps the open storage in sync while its owner is signed in. */
export function SyncProvider({ children }: PropsWithChildren): ReactElement {
  const { network } = useServices();
  const engine = useCreateEngine();

  useEffect(() => {
    engine?.startSyncing(network);
    return () => engine?.stopSyncing();
  }, [engine, network]);
  useForegroundEffect(() => void engine?.syncAll());
  useBackgroundEffect(() => engine?.flushEdits());

  return <SyncEngineContext value={engine}>{children}</SyncEngineContext>;
}
