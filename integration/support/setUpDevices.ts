import { createSimulatedDevice } from '../../dev/devices/simulatedDevice';
import { generateEmail } from '../../dev/server/generateEmail';
import { startTestServer, UNLIMITED_SIGN_INS } from '../../dev/server/startTestServer';

/** Starts one server for the test file, and stops the engines of its devices after each test. */
export function setUpDevices(limits = {}) {
  let server;
  const devices = [];

  beforeAll(async () => {
    server = await startTestServer({ limits: { ...UNLIMITED_SIGN_INS, ...limits } });
  });
  afterEach(() => devices.splice(0).forEach((device) => device.app.engine.stopSyncing()));
  afterAll(() => server.close());

  async function createDevice(services) {
    const device = await createSimulatedDevice(server, services);
    devices.push(device);
    return device;
  }

  async function createSignedInDevice(email = generateEmail()) {
    const device = await createDevice();
    await device.signIn(email);
    return device;
  }

  /** Signs a fresh install in to the account of `device`, and syncs it. */
  async function addDevice(device) {
    const newDevice = await createSignedInDevice(device.getOwner().email);
    await newDevice.syncAll();
    return newDevice;
  }

  /** Returns two devices of a new account that both have `records`. */
  async function createSyncedPair(records = {}) {
    const deviceA = await createSignedInDevice();
    await deviceA.seedRecords(records);
    await deviceA.syncAll();
    return [deviceA, await addDevice(deviceA)];
  }

  return {
    getServer: () => server,
    createDevice,
    createSignedInDevice,
    addDevice,
    createSyncedPair,
  };
}

export async function syncInOrder(...devices) {
  for (const device of devices) await device.syncAll();
}
