import noop from 'lodash/noop';
import type { Device } from '../../mobile/services/device/device';
import { phoneDevice } from '../../mobile/services/device/phoneDevice';

export const browserDevice: Device = {
  getLocale: phoneDevice.getLocale,
  async openSettings() {
    window.alert('On a phone, this opens the system settings for Boxturtle.');
  },
  playHaptic: noop,
  setAppearance(appearance) {
    document.documentElement.style.colorScheme =
      appearance === 'system' ? 'light dark' : appearance;
  },
};
