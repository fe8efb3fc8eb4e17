import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { preloadRecords } from '../features/common/recordQueryOptions';
import { AccountStorageContext, type AccountStorage } from '../features/common/useAccountStorage';
import { useServices } from '../features/common/useServices';
import { useSettingValue } from '../features/common/useSetting';
import { openRecordStore } from '../repositories/recordStore';
import type { Services } from '../services/services';
import { STORAGE_NAME_SETTING } from '../services/storage/storageName';
import { createQueryClient } from './createQueryClient';

interface OpenStorage extends AccountStorage {
  queryClient: QueryClient;
}

async function openStorage(services: Services, storageName: string): Promise<OpenStorage> {
  const recordStore = await openRecordStore(
    await services.databaseDriver.openDatabase(storageName),
  );
  const queryClient = createQueryClient(recordStore);
  await preloadRecords(queryClient, recordStore);
  const photoStorage = services.openPhotoStorage(storageName);
  return { storageName, recordStore, photoStorage, queryClient };
}

/** Opens the storage that `STORAGE_NAME_SETTING` names. A change of name remounts `children`. */
export function AccountStorageProvider({ children }: PropsWithChildren): ReactElement | null {
  const services = useServices();
  const storageName = useSettingValue(STORAGE_NAME_SETTING);
  const { showBoundary } = useErrorBoundary();
  const [storage, setStorage] = useState<OpenStorage | null>(null);

  useEffect(() => {
    openStorage(services, storageName).then(setStorage, showBoundary);
  }, [services, storageName, showBoundary]);

  useEffect(() => () => void storage?.recordStore.close(), [storage]);

  if (storage?.storageName !== storageName) return null;
  return (
    <AccountStorageContext value={storage}>
      <QueryClientProvider client={storage.queryClient}>{children}</QueryClientProvider>
    </AccountStorageContext>
  );
}
