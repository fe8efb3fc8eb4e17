import AsyncStorage from '@react-native-async-storage/async-storage';
import { phoneDatabaseDriver } from './database/phoneDatabaseDriver';
import { phoneDevice } from './device/phoneDevice';
import { phoneNetwork } from './network/phoneNetwork';
import { createPhoneNotifications } from './notifications/phoneNotifications';
import { phonePhotoPicker } from './photos/phonePhotoPicker';
import { openPhonePhotoStorage } from './photos/phonePhotoStorage';
import { phonePrinting } from './printing/phonePrinting';
import { phoneScanner } from './scanner/phoneScanner';
import type { PlatformServices } from './services';
import { phoneSharing } from './sharing/phoneSharing';
import { phoneSecureStorage } from './storage/phoneSecureStorage';

export function createPhonePlatformServices(): PlatformServices {
  return {
    databaseDriver: phoneDatabaseDriver,
    settingsStorage: AsyncStorage,
    secureStorage: phoneSecureStorage,
    openPhotoStorage: openPhonePhotoStorage,
    photoPicker: phonePhotoPicker,
    sharing: phoneSharing,
    printing: phonePrinting,
    notifications: createPhoneNotifications(),
    scanner: phoneScanner,
    network: phoneNetwork,
    device: phoneDevice,
  };
}
