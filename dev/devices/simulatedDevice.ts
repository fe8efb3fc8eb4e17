import type { RecordByType, RecordType } from '@boxturtle/domain';
import { listRecords, type RecordFilter } from '../../mobile/repositories/recordQueries';
import { openRecordStore, type RecordStore } from '../../mobile/repositories/recordStore';
import { RecordWriter } from '../../mobile/repositories/recordWriter';
import { getSyncBacklog, type SyncBacklog } from '../../mobile/repositories/syncBacklog';
import { ApiClient } from '../../mobile/services/api/apiClient';
import { unwrapResult } from '../../mobile/services/api/apiResult';
import { Authenticator } from '../../mobile/services/auth/authenticator';
import { STORAGE_OWNERS_SETTING, type StorageOwner } from '../../mobile/services/auth/session';
import type { PhotoStorage } from '../../mobile/services/photos/photoStorage';
import {
  openSettingsStore,
  type SettingsStore,
} from '../../mobile/services/settings/settingsStore';
import { STORAGE_NAME_SETTING } from '../../mobile/services/storage/storageName';
import { SyncEngine } from '../../mobile/services/sync/syncEngine';
import {
  createFakePlatformServices,
  type FakePlatformServices,
} from '../fakes/fakePlatformServices';
import { seedRecords, type RecordSet } from '../samples/seedRecords';
import type { TestServer } from '../server/startTestServer';

type Server = Pick<TestServer, 'url' | 'readCode'>;

/** The objects that the app's providers create at launch and after a sign-in. */
interface AppInstance {
  settingsStore: SettingsStore;
  authenticator: Authenticator;
  storageName: string;
  recordStore: RecordStore;
  photoStorage: PhotoStorage;
  transport: ApiClient;
  engine: SyncEngine;
}

async function launchApp(services: FakePlatformServices, apiUrl: string): Promise<AppInstance> {
  const settingsStore = await openSettingsStore(services.settingsStorage);
  const authenticator = new Authenticator(apiUrl, settingsStore, services.secureStorage);
  await authenticator.discardOrphanedToken();
  const storageName = settingsStore.getValue(STORAGE_NAME_SETTING);
  const owner = settingsStore.getValue(STORAGE_OWNERS_SETTING)[storageName];
  const context = {
    settingsStore,
    storageName,
    recordStore: await openRecordStore(await services.databaseDriver.openDatabase(storageName)),
    photoStorage: services.openPhotoStorage(storageName),
    transport: owner ? authenticator.createApiClient(owner.userId) : new ApiClient(apiUrl),
  };
  return { ...context, authenticator, engine: new SyncEngine(context, () => undefined) };
}

/** The app's storage, sign-in and sync code without its screens. It syncs only when called. */
export class SimulatedDevice {
  /** Added to the real time to get the `updatedAt` of a write. */
  clockOffsetMs = 0;

  constructor(
    private readonly server: Server,
    readonly services: FakePlatformServices,
    public app: AppInstance,
  ) {}

  /** Discards everything that `services` has not stored. */
  async restartApp(): Promise<void> {
    this.app.engine.stopSyncing();
    await this.app.recordStore.close();
    this.app = await launchApp(this.services, this.server.url);
  }

  async signIn(email: string): Promise<void> {
    unwrapResult(await this.app.authenticator.requestCode(email));
    unwrapResult(await this.app.authenticator.signIn(email, this.server.readCode(email)));
    await this.restartApp();
  }

  getOwner(): StorageOwner | undefined {
    return this.app.settingsStore.getValue(STORAGE_OWNERS_SETTING)[this.app.storageName];
  }

  syncAll(): Promise<void> {
    return this.app.engine.syncAll();
  }

  seedRecords(recordSet: RecordSet): Promise<void> {
    return seedRecords(this.app.recordStore, recordSet);
  }

  /** Writes as a premium user. */
  runWrite<Result>(operation: (writer: RecordWriter) => Promise<Result>): Promise<Result> {
    const now = new Date(Date.now() + this.clockOffsetMs);
    return this.app.recordStore.runTransaction((transaction) =>
      operation(new RecordWriter(transaction, { isPremium: true, activeMoveId: null }, now)),
    );
  }

  readRecords<Type extends RecordType>(
    recordType: Type,
    filter?: RecordFilter,
  ): Promise<RecordByType[Type][]> {
    return this.app.recordStore.runQuery((database) => listRecords(database, recordType, filter));
  }

  readBacklog(): Promise<SyncBacklog> {
    return this.app.recordStore.runQuery(getSyncBacklog);
  }
}

/** Returns a signed-out device, by default with nothing stored. */
export async function createSimulatedDevice(
  server: Server,
  services = createFakePlatformServices(),
): Promise<SimulatedDevice> {
  return new SimulatedDevice(server, services, await launchApp(services, server.url));
}
