import { screen } from '@testing-library/react-native';
import { buildBoxPhoto } from '../../../../dev/samples/buildBoxPhoto';
import {
  buildBox,
  buildCustomTask,
  buildMove,
  buildRoom,
} from '../../../../dev/samples/recordBuilders';
import {
  buildPullResponse,
  createSignedInServices,
  NETWORK_ERROR,
  TIMEOUT_ERROR,
} from '../../../__tests__/support/apiMock';
import {
  enterText,
  openSettings,
  openTab,
  pressButton,
  setAppState,
} from '../../../__tests__/support/interactions';
import { renderApp } from '../../../__tests__/support/renderApp';

const SYNC_OFF_TEXT = 'Sync off – data on this device only';
const LATER_INSTANT = '2026-06-01T00:00:00.000Z';
const TASK = buildCustomTask({ title: 'Return the ladder' });
const ROOM = buildRoom();
const BOX = buildBox({ roomId: ROOM.id, number: 7, items: ['coffee maker'] });
const PHOTO = buildBoxPhoto({ boxId: BOX.id });

async function renderSignedInApp({ syncResponse, ...options } = {}) {
  const { services, api } = await createSignedInServices();
  if (syncResponse) api.setResponse('POST /sync', syncResponse);
  return { api, ...(await renderApp({ services, ...options })) };
}

async function renderSettings(options) {
  const app = await renderSignedInApp(options);
  await openSettings();
  return app;
}

async function pullOnForeground(api, records) {
  api.setResponse('POST /sync', buildPullResponse(records));
  await setAppState('active');
}

it('launches while the server does not answer', async () => {
  await renderSignedInApp({ syncResponse: () => new Promise(() => undefined) });

  expect(screen.getByRole('tab', { name: 'Checklist' })).toBeOnTheScreen();
});

describe('a pulled change', () => {
  it('updates the open search results', async () => {
    const { api } = await renderSignedInApp({ records: { room: [ROOM], box: [BOX] } });
    await openTab('Boxes');
    await enterText(/^Search/, 'kettle');
    await screen.findByText(/^No box contains/);

    await pullOnForeground(api, { box: [{ ...BOX, items: ['kettle'], updatedAt: LATER_INSTANT }] });

    expect(await screen.findByLabelText(/^kettle – Box 7 – Kitchen/)).toBeOnTheScreen();
  });

  it('is announced when it is a second move', async () => {
    const { api } = await renderSignedInApp({ isPremium: true });

    await pullOnForeground(api, { move: [buildMove({ id: 'move-2', name: 'Oak Avenue' })] });

    expect(await screen.findByText(/^“Oak Avenue” is on this phone now/)).toBeOnTheScreen();
  });

  it('survives the save of a form that was open, as does the input', async () => {
    const { api, readRecords } = await renderSignedInApp({ records: { task: [TASK] } });
    await pressButton(/^Return the ladder/);
    await pressButton(/^Edit/);
    await enterText('Title', 'Return the drill');
    await pullOnForeground(api, { task: [{ ...TASK, notes: 'Remote', updatedAt: LATER_INSTANT }] });

    await pressButton('Save');

    expect(await readRecords('task')).toMatchObject([
      { title: 'Return the drill', notes: 'Remote' },
    ]);
  });
});

describe('Settings', () => {
  it.each([
    ['slow', TIMEOUT_ERROR],
    ['failing', { status: 503 }],
  ])('shows sync as off, with the pending count, when the server is %s', async (_, response) => {
    await renderSettings({ records: { task: [TASK] }, syncResponse: response });

    expect(await screen.findByText('2 changes waiting')).toBeOnTheScreen();
    expect(screen.getByText(SYNC_OFF_TEXT)).toBeOnTheScreen();
  });

  it('empties the queue on "Sync now"', async () => {
    const { api } = await renderSettings({ syncResponse: NETWORK_ERROR });
    api.resetResponse('POST /sync');

    await pressButton(/^Sync now/);

    expect(await screen.findByText('Sync finished')).toBeOnTheScreen();
    expect(await screen.findByText('No changes waiting')).toBeOnTheScreen();
  });

  it('names a rejected change', async () => {
    const rejectedChanges = [{ recordType: 'box', id: BOX.id, reason: 'invalid' }];
    const syncResponse = { body: { ...buildPullResponse({}).body, rejectedChanges } };

    await renderSettings({ records: { box: [BOX] }, syncResponse });

    expect(await screen.findByText('Box 7 – couldn’t be synced')).toBeOnTheScreen();
  });

  it('shows the progress of a photo upload', async () => {
    const { services, api } = await createSignedInServices();
    await services.openPhotoStorage('boxturtle').importPhoto(PHOTO.id, 'file:///picked.jpg');
    api.setResponse('PUT /photos/:id', () => new Promise(() => undefined));
    await renderApp({ services, records: { box: [BOX], boxPhoto: [PHOTO] } });

    await openSettings();

    expect(await screen.findByText('Uploading photo 1 of 1')).toBeOnTheScreen();
  });
});

describe('signing out', () => {
  it('revokes the token and keeps the move open with sync off', async () => {
    const { api } = await renderSettings();

    await pressButton(/^Sign out/);

    expect(await screen.findByText(SYNC_OFF_TEXT)).toBeOnTheScreen();
    expect(api.listRequests('DELETE /auth/token')).toMatchObject([
      { authorization: 'Bearer token-1' },
    ]);
  });

  it('warns about unsynced changes', async () => {
    const { api } = await renderSettings({ syncResponse: NETWORK_ERROR });

    await pressButton(/^Sign out/);

    expect(await screen.findByText(/^1 change didn’t sync yet/)).toBeOnTheScreen();
    expect(api.listRequests('DELETE /auth/token')).toEqual([]);
  });
});

describe('deleting the account', () => {
  it('sends the request after a confirmation and signs out', async () => {
    const { api } = await renderSettings();
    await pressButton('Delete account');

    await pressButton('Delete my account');

    expect(await screen.findByText('Your account was deleted')).toBeOnTheScreen();
    expect(api.listRequests('DELETE /account')).toHaveLength(1);
  });

  it('reports a failure', async () => {
    const { api } = await renderSettings();
    api.setResponse('DELETE /account', NETWORK_ERROR);
    await pressButton('Delete account');

    await pressButton('Delete my account');

    expect(await screen.findByText(/^Can’t connect right now/)).toBeOnTheScreen();
  });
});
