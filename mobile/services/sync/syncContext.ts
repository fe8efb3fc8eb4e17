import type { RecordStore } from '../../repositories/recordStore';
import type { ApiClient } from '../api/apiClient';
import type { PhotoStorage } from '../photos/photoStorage';
import type { Setting, SettingsStore } from '../settings/settingsStore';

type SyncTransport = Pick<
  ApiClient,
  'syncChanges' | 'listPhotos' | 'uploadPhoto' | 'downloadPhoto'
>;

/** One account's storage, and a transport that is authorized as that account. */
export interface SyncContext {
  transport: SyncTransport;
  storageName: string;
  recordStore: RecordStore;
  photoStorage: PhotoStorage;
  settingsStore: SettingsStore;
}

export function getCursorSetting(storageName: string): Setting<string | null> {
  return { key: `syncCursor:${storageName}`, defaultValue: null };
}

/** The ISO 8601 instant of the last complete record sync; null before the first. */
export function getLastSyncedAtSetting(storageName: string): Setting<string | null> {
  return { key: `lastSyncedAt:${storageName}`, defaultValue: null };
}
