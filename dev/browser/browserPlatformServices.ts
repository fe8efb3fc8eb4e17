import AsyncStorage from '@react-native-async-storage/async-storage';
import { phoneNetwork } from '../../mobile/services/network/phoneNetwork';
import { phonePhotoPicker } from '../../mobile/services/photos/phonePhotoPicker';
import type { PlatformServices } from '../../mobile/services/services';
import { createBrowserDatabaseDriver } from './browserDatabaseDriver';
import { browserDevice } from './browserDevice';
import { createBrowserNotifications } from './browserNotifications';
import { openBrowserPhotoStorage } from './browserPhotoStorage';
import { browserPrinting } from './browserPrinting';
import { BrowserScannerView } from './BrowserScannerView';
import { browserSharing } from './browserSharing';
import { patchReactNativeWeb } from './patchReactNativeWeb';

/** Call once, in a browser. Phones load this directory too: no module may use the DOM on import. */
export function createBrowserPlatformServices(): PlatformServices {
  patchReactNativeWeb();

  return {
    databaseDriver: createBrowserDatabaseDriver(),
    settingsStorage: AsyncStorage,
    secureStorage: AsyncStorage,
    openPhotoStorage: openBrowserPhotoStorage,
    photoPicker: phonePhotoPicker,
    sharing: browserSharing,
    printing: browserPrinting,
    notifications: createBrowserNotifications(),
    scanner: { requestPermission: async () => true, ScannerView: BrowserScannerView },
    network: phoneNetwork,
    device: browserDevice,
  };
}
