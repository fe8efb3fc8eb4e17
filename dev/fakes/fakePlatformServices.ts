import type { PlatformServices } from '../../mobile/services/services';
import { createFakeDevice, type FakeDevice } from './fakeDevice';
import { createFakeNetwork, type FakeNetwork } from './fakeNetwork';
import { createFakeNotifications, type FakeNotifications } from './fakeNotifications';
import { createFakePhotoPicker, type FakePhotoPicker } from './fakePhotoPicker';
import { createFakePhotoFileSystem, type FakePhotoFileSystem } from './fakePhotoStorage';
import { createFakePrinting, type FakePrinting } from './fakePrinting';
import { createFakeScanner, type FakeScanner } from './fakeScanner';
import { createFakeSharing, type FakeSharing } from './fakeSharing';
import { createMemoryStorage } from './memoryStorage';
import { createNodeDatabaseDriver } from './nodeDatabaseDriver';

export interface FakePlatformServices extends PlatformServices {
  /** Controls the storages that `openPhotoStorage` returns. */
  photoFileSystem: FakePhotoFileSystem;
  photoPicker: FakePhotoPicker;
  sharing: FakeSharing;
  printing: FakePrinting;
  notifications: FakeNotifications;
  scanner: FakeScanner;
  network: FakeNetwork;
  device: FakeDevice;
}

/** Creates one simulated device for Node. Passing it to a second `App` simulates a restart. */
export function createFakePlatformServices(): FakePlatformServices {
  const photoFileSystem = createFakePhotoFileSystem();

  return {
    databaseDriver: createNodeDatabaseDriver(),
    settingsStorage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    photoFileSystem,
    openPhotoStorage: photoFileSystem.openPhotoStorage,
    photoPicker: createFakePhotoPicker(),
    sharing: createFakeSharing(),
    printing: createFakePrinting(),
    notifications: createFakeNotifications(),
    scanner: createFakeScanner(),
    network: createFakeNetwork(),
    device: createFakeDevice(),
  };
}
