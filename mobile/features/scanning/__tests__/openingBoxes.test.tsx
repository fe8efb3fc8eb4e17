import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildBox, buildMove, buildRoom } from '../../../../dev/samples/recordBuilders';
import {
  enterText,
  openTab,
  pressButton,
  pressByRole,
  setAppState,
} from '../../../__tests__/support/interactions';
import { createTestServices, renderApp } from '../../../__tests__/support/renderApp';
import { emitFrames, enterBoxNumber } from './support/scannerInput';

const RECORDS = {
  move: [buildMove(), buildMove({ id: 'move-2', name: 'Lake house' })],
  room: [
    buildRoom({ id: 'kitchen', name: 'Kitchen' }),
    buildRoom({ id: 'office', name: 'Office' }),
    buildRoom({ id: 'shed', name: 'Shed', moveId: 'move-2' }),
  ],
  box: [
    buildBox({ id: 'coffee', number: 7, roomId: 'kitchen', notes: 'Coffee maker' }),
    buildBox({ id: 'pans', number: 8, roomId: 'kitchen' }),
    buildBox({ id: 'cables', number: 8, roomId: 'office', notes: 'Cables' }),
    buildBox({ id: 'deleted', number: 3, roomId: 'kitchen', deleted: true }),
    buildBox({ id: 'oars', number: 4, roomId: 'shed', notes: 'Oars', moveId: 'move-2' }),
  ],
};

async function renderScanner(permission = 'granted') {
  const services = createTestServices();
  services.scanner.setPermission(permission);
  await renderApp({ records: RECORDS, services });
  await openTab('Boxes');
  await pressButton('Scan a label');
  return services;
}

function launchWithLink(url) {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(url);
  return renderApp({ records: RECORDS });
}

describe('scanner', () => {
  it('opens the scanned box', async () => {
    const services = await renderScanner();

    await emitFrames(services, ['boxturtle://box/coffee']);

    expect(await screen.findByDisplayValue('Coffee maker')).toBeOnTheScreen();
  });

  it('stops the camera while the scanned box is open', async () => {
    const services = await renderScanner();

    await emitFrames(services, ['boxturtle://box/coffee']);
    await screen.findByDisplayValue('Coffee maker');

    expect(services.scanner.isViewMounted()).toBe(false);
  });

  it('opens only the first of two labels in view', async () => {
    const services = await renderScanner();

    await emitFrames(services, ['boxturtle://box/coffee', 'boxturtle://box/cables']);

    expect(await screen.findByDisplayValue('Coffee maker')).toBeOnTheScreen();
    expect(services.device.playedHaptics).toEqual(['success']);
  });

  it.each([
    ['Lunch menu', 'That’s not a Boxturtle label'],
    ['boxturtle://box/oars', 'It belongs to Lake house.'],
  ])('explains the code %j', async (text, expectedMessage) => {
    const services = await renderScanner();

    await emitFrames(services, [text]);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('turns the torch on', async () => {
    const services = await renderScanner();

    await pressByRole('switch', 'Flashlight');

    expect(services.scanner.isTorchOn()).toBe(true);
  });

  it('opens the selected one of two boxes with the typed number', async () => {
    await renderScanner();
    await pressButton('Type number');
    await enterText('Number on the box', '8');

    await pressButton(/^Box 8 · Office/);

    expect(await screen.findByDisplayValue('Cables')).toBeOnTheScreen();
  });
});

describe('scanner without camera permission', () => {
  it('opens a box by its typed number', async () => {
    await renderScanner('denied');

    await enterBoxNumber('7');

    expect(await screen.findByDisplayValue('Coffee maker')).toBeOnTheScreen();
  });

  it('starts the camera after the permission is granted in the system settings', async () => {
    const services = await renderScanner('denied');
    await pressButton('Open Settings');
    services.scanner.setPermission('granted');

    await setAppState('active');

    expect(services.device.getOpenSettingsCount()).toBe(1);
    expect(services.scanner.isViewMounted()).toBe(true);
  });
});

describe('box link on a cold start', () => {
  it('opens the box above Home', async () => {
    await launchWithLink('boxturtle://box/coffee');
    await screen.findByDisplayValue('Coffee maker');

    await pressButton('Close');

    expect(await screen.findByRole('tab', { name: 'Checklist' })).toBeOnTheScreen();
  });

  it('explains a deleted box', async () => {
    await launchWithLink('boxturtle://box/deleted');

    expect(await screen.findByText('Box 3 was deleted')).toBeOnTheScreen();
  });

  it('opens the box of another move after switching to that move', async () => {
    await launchWithLink('boxturtle://box/oars');

    await pressButton('Switch to that move');

    expect(await screen.findByDisplayValue('Oars')).toBeOnTheScreen();
  });
});
