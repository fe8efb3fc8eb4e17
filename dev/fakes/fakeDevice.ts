import type { Device, DeviceLocale } from '../../mobile/services/device/device';

type Appearance = Parameters<Device['setAppearance']>[0];

export interface FakeDevice extends Device {
  /** Overrides fields of the default locale, en-US. */
  setLocale(overrides: Partial<DeviceLocale>): void;
  playedHaptics: Parameters<Device['playHaptic']>[0][];
  getOpenSettingsCount(): number;
  getAppearance(): Appearance;
}

const DEFAULT_LOCALE: DeviceLocale = {
  languageTag: 'en-US',
  regionCode: 'US',
  currencyCode: 'USD',
  decimalSeparator: '.',
};

export function createFakeDevice(): FakeDevice {
  const playedHaptics: FakeDevice['playedHaptics'] = [];
  let locale = DEFAULT_LOCALE;
  let openSettingsCount = 0;
  let appearance: Appearance = 'system';

  return {
    getLocale: () => locale,
    async openSettings() {
      openSettingsCount += 1;
    },
    playHaptic(kind) {
      playedHaptics.push(kind);
    },
    setAppearance(nextAppearance) {
      appearance = nextAppearance;
    },
    setLocale(overrides) {
      locale = { ...DEFAULT_LOCALE, ...overrides };
    },
    playedHaptics,
    getOpenSettingsCount: () => openSettingsCount,
    getAppearance: () => appearance,
  };
}
