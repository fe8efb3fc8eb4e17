import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { openSettings } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { Appearance } from 'react-native';
import type { Device } from './device';

const HAPTIC_EFFECTS: Record<Parameters<Device['playHaptic']>[0], () => Promise<void>> = {
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export const phoneDevice: Device = {
  getLocale() {
    const [{ languageTag, regionCode, currencyCode, decimalSeparator }] = getLocales();
    return {
      languageTag,
      regionCode,
      currencyCode,
      decimalSeparator: decimalSeparator === ',' ? ',' : '.',
    };
  },
  openSettings,
  playHaptic(kind) {
    HAPTIC_EFFECTS[kind]().catch((error: unknown) => {
      console.warn(`playHaptic failed for kind "${kind}"`, error);
    });
  },
  setAppearance(appearance) {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  },
};
