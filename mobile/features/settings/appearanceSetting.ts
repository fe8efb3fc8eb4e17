import type { Setting } from '../../services/settings/settingsStore';

export type Appearance = 'system' | 'light' | 'dark';

export const APPEARANCE_SETTING: Setting<Appearance> = {
  key: 'appearance',
  defaultValue: 'system',
};
