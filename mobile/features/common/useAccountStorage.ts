import { createContext } from 'react';
import type { RecordStore } from '../../repositories/recordStore';
import type { PhotoStorage } from '../../services/photos/photoStorage';
import { useRequiredContext } from '../../shared/hooks/useRequiredContext';

/** The open database and photo directory. Each account on the device has its own. */
export interface AccountStorage {
  storageName: string;
  recordStore: RecordStore;
  photoStorage: PhotoStorage;
}

export const AccountStorageContext = createContext<AccountStorage | null>(null);

export function useAccountStorage(): AccountStorage {
  return useRequiredContext(AccountStorageContext, 'AccountStorageContext');
}
