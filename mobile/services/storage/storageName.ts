import type { Setting } from '../settings/settingsStore';

/** Names the database and the photo directory that the app has open. */
export const STORAGE_NAME_SETTING: Setting<string> = {
  key: 'storageName',
  defaultValue: 'boxturtle',
};

/** For every account but the device's first, which adopts the default storage. */
export function createStorageName(userId: string): string {
  return `${STORAGE_NAME_SETTING.defaultValue}-${userId}`;
}
