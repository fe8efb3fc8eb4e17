import { createFakePlatformServices } from '../dev/fakes/fakePlatformServices';
import { createBackup } from '../dev/server/databaseFaults';
import { generateEmail } from '../dev/server/generateEmail';
import { TokenStore } from '../mobile/services/auth/tokenStore';
import { addPhoto, BOX, updateBox } from './support/records';
import { setUpDevices, syncInOrder } from './support/setUpDevices';

const { getServer, createDevice, createSignedInDevice, addDevice, createSyncedPair } =
  setUpDevices();

it('adopts the data made before the first sign-in', async () => {
  const device = await createDevice();
  await device.seedRecords({ box: [BOX] });
  await addPhoto(device, 'photo-1');

  await device.signIn(generateEmail());
  await device.syncAll();

  const newDevice = await addDevice(device);
  expect(await newDevice.readRecords('box')).toEqual([BOX]);
  expect(await newDevice.app.photoStorage.listPhotoIds()).toEqual(['photo-1']);
});

it('syncs edits made while signed out, whatever the case and spacing of the email', async () => {
  const [deviceA, deviceB] = await createSyncedPair({ box: [BOX] });
  await deviceA.app.authenticator.signOut();
  await updateBox(deviceA, { notes: 'signed out' });

  await deviceA.signIn(` ${deviceA.getOwner().email.toUpperCase()} `);
  await syncInOrder(deviceA, deviceB);

  expect(await deviceB.readRecords('box')).toMatchObject([{ notes: 'signed out' }]);
});

it('expires the session on a 401 and keeps the queue', async () => {
  const [device] = await createSyncedPair({ box: [BOX] });
  await updateBox(device, { notes: 'queued' });
  await device.app.transport.revokeToken();

  await device.syncAll();

  expect(device.getOwner().status).toBe('expired');
  expect(await device.readBacklog()).toMatchObject({ pendingChangeCount: 1 });
});

it('ignores a late 401 for a token that a new sign-in has replaced', async () => {
  const device = await createSignedInDevice();
  const { authenticator, transport } = device.app;
  const { email } = device.getOwner();
  const tokenResponse = await getServer().signIn(email);
  await transport.revokeToken();

  const pendingResult = transport.getEntitlement();
  await authenticator.startSession(email, tokenResponse);

  expect((await pendingResult).failure.kind).toBe('unauthorized');
  expect(device.getOwner().status).toBe('signedIn');
});

it('signs in when the stored token is unreadable', async () => {
  const device = await createSignedInDevice();
  await device.app.authenticator.signOut();
  jest.spyOn(device.services.secureStorage, 'getItem').mockRejectedValueOnce(new Error('corrupt'));

  await device.signIn(device.getOwner().email);

  expect(await device.app.transport.getEntitlement()).toMatchObject({ ok: true });
});

describe('switching accounts', () => {
  let device;

  beforeEach(async () => {
    device = await createSignedInDevice();
    await device.seedRecords({ box: [BOX] });
    await addPhoto(device, 'photo-1');
  });

  it('neither shows nor uploads the data of the previous account', async () => {
    await device.app.authenticator.signOut();

    await device.signIn(generateEmail());
    await device.syncAll();

    expect(await device.readRecords('box')).toEqual([]);
    expect(await device.app.photoStorage.listPhotoIds()).toEqual([]);
    expect(await (await addDevice(device)).readRecords('box')).toEqual([]);
  });

  it('gives the new token to no engine of the previous account', async () => {
    const { authenticator, engine } = device.app;
    const email = generateEmail();
    await authenticator.startSession(email, await getServer().signIn(email));

    await engine.syncAll();

    await device.restartApp();
    await device.syncAll();
    expect(device.getOwner()).toMatchObject({ email, status: 'signedIn' });
    expect(await device.readRecords('box')).toEqual([]);
  });

  it('keeps the unsynced changes of the previous account for its next sign-in', async () => {
    const { email } = device.getOwner();
    await device.signIn(generateEmail());

    await device.signIn(email);
    await device.syncAll();

    expect(await (await addDevice(device)).readRecords('box')).toEqual([BOX]);
  });
});

describe('another account that uses the same ids', () => {
  let device;
  let jpegBytes;

  beforeEach(async () => {
    [device] = await createSyncedPair({ box: [BOX] });
    jpegBytes = await addPhoto(device, 'photo-1');
    await device.syncAll();
  });

  it('reads neither the record nor the photo', async () => {
    const [otherDevice] = await createSyncedPair();

    const result = await otherDevice.app.transport.downloadPhoto('photo-1');

    expect(result.failure.kind).toBe('notFound');
    expect(await otherDevice.readRecords('box')).toEqual([]);
  });

  it('overwrites neither the record nor the photo', async () => {
    const [otherDevice] = await createSyncedPair({ box: [BOX] });
    await updateBox(otherDevice, { notes: 'other account' });
    await addPhoto(otherDevice, 'photo-1');

    await otherDevice.syncAll();

    const newDevice = await addDevice(device);
    expect(await newDevice.readRecords('box')).toEqual([BOX]);
    expect(await newDevice.app.photoStorage.readPhoto('photo-1', 'full')).toEqual(jpegBytes);
  });
});

describe('deleting the account', () => {
  let deviceA;
  let deviceB;

  beforeEach(async () => {
    [deviceA, deviceB] = await createSyncedPair({ box: [BOX] });
    await addPhoto(deviceA, 'photo-1');
    await deviceA.syncAll();
    await deviceA.app.authenticator.deleteAccount(deviceA.getOwner().userId);
  });

  it('erases its records and photos on the server', async () => {
    const newDevice = await addDevice(deviceA);

    expect(await newDevice.readRecords('box')).toEqual([]);
    expect((await newDevice.app.transport.downloadPhoto('photo-1')).failure.kind).toBe('notFound');
  });

  it('ends the session of every device', async () => {
    await deviceB.syncAll();

    expect(deviceA.getOwner().status).toBe('signedOut');
    expect(deviceB.getOwner().status).toBe('expired');
  });
});

it('sends everything again when a restore has removed the account itself', async () => {
  const backup = await createBackup(getServer().databaseUrl);
  const [device] = await createSyncedPair({ box: [BOX] });
  await backup.restore();

  await device.signIn(device.getOwner().email);
  await device.syncAll();

  expect(await (await addDevice(device)).readRecords('box')).toEqual([BOX]);
});

it('discards a token that the keychain kept through a reinstall', async () => {
  const device = await createSignedInDevice();
  const { secureStorage } = device.services;

  const reinstalledDevice = await createDevice({ ...createFakePlatformServices(), secureStorage });

  expect(reinstalledDevice.getOwner()).toBeUndefined();
  expect(await new TokenStore(secureStorage).getToken(device.getOwner().userId)).toBeNull();
});

it('asks for sign-in on a phone restored from a backup, which has no token', async () => {
  const { services } = await createSignedInDevice();
  const { settingsStorage } = services;
  const restoredDevice = await createDevice({ ...createFakePlatformServices(), settingsStorage });

  await restoredDevice.syncAll();

  expect(restoredDevice.getOwner().status).toBe('expired');
});
