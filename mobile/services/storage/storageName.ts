import type { Setting } from '../settings/settingsStore';

/** Names the database and the photo directory that the app has open. */
export const STORAGE_NAME_SETTING: Setting<string> = {
  key: 'storageName',
  defaultValue: 'boxturtle',
};
