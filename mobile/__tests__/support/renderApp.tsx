import { render, screen } from '@testing-library/react-native';
import { createFakeBilling } from '../../../dev/fakes/fakeBilling';
import { createFakePlatformServices } from '../../../dev/fakes/fakePlatformServices';
import { buildMove } from '../../../dev/samples/recordBuilders';
import { seedRecords } from '../../../dev/samples/seedRecords';
import { App } from '../../app/App';
import { listRecords } from '../../repositories/recordQueries';
import { openRecordStore } from '../../repositories/recordStore';
import { STORAGE_NAME_SETTING } from '../../services/storage/storageName';
import { silenceConsoleErrors } from './silenceConsoleErrors';

export function createTestServices(overrides = {}) {
  const platformServices = createFakePlatformServices();
  const billing = createFakeBilling(platformServices.settingsStorage);
  return { ...platformServices, billing, apiUrl: null, ...overrides };
}

function findFirstScreen() {
  return screen.findAllByRole('heading');
}

/** Renders the whole app on real SQLite. `records.move` defaults to one apartment move. */
export async function renderApp({
  records = {},
  isPremium = false,
  services = createTestServices(),
} = {}) {
  const connection = await services.databaseDriver.openDatabase(STORAGE_NAME_SETTING.defaultValue);
  const recordStore = await openRecordStore(connection);
  await seedRecords(recordStore, { move: [buildMove()], ...records });
  if (isPremium) await services.billing.grantPremium();

  render(<App services={services} />);
  await findFirstScreen();

  return {
    services,
    readRecords: (recordType, filter = {}) =>
      recordStore.runQuery((database) => listRecords(database, recordType, filter)),
    /** Makes every later write fail, as a full disk does, and silences the logged errors. */
    failWrites: () => {
      silenceConsoleErrors();
      return connection.execute('PRAGMA query_only = ON', []);
    },
    restartApp: async () => {
      screen.unmount();
      render(<App services={services} />);
      await findFirstScreen();
    },
  };
}
