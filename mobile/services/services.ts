import type { Billing } from './billing/billing';
import type { DatabaseDriver } from './database/databaseDriver';
import type { Device } from './device/device';
import type { Network } from './network/network';
import type { Notifications } from './notifications/notifications';
import type { PhotoPicker } from './photos/photoPicker';
import type { PhotoStorage } from './photos/photoStorage';
import type { Printing } from './printing/printing';
import type { Scanner } from './scanner/scanner';
import type { Sharing } from './sharing/sharing';
import type { KeyValueStorage } from './storage/keyValueStorage';

/** What the operating system provides. */
export interface PlatformServices {
  databaseDriver: DatabaseDriver;
  settingsStorage: KeyValueStorage;
  secureStorage: KeyValueStorage;
  openPhotoStorage(directoryName: string): PhotoStorage;
  photoPicker: PhotoPicker;
  sharing: Sharing;
  printing: Printing;
  notifications: Notifications;
  scanner: Scanner;
  network: Network;
  device: Device;
}

/** The dependencies that an entry point passes to `App`. */
export interface Services extends PlatformServices {
  billing: Billing;
  /** Base URL of the API; null in a build without a server. */
  apiUrl: string | null;
}
