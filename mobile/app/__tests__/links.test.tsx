import { act, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildMove } from '../../../dev/samples/recordBuilders';
import { seedRecords } from '../../../dev/samples/seedRecords';
import { pressButton } from '../../__tests__/support/interactions';
import { createTestServices, renderApp } from '../../__tests__/support/renderApp';
import { useSetting } from '../../features/common/useSetting';
import { openRecordStore } from '../../repositories/recordStore';
import { STORAGE_NAME_SETTING } from '../../services/storage/storageName';
import { Button } from '../../shared/ui';
import { App } from '../App';

function SwitchStorageButton() {
  const [, setStorageName] = useSetting(STORAGE_NAME_SETTING);
  return <Button label="Switch storage" onPress={() => setStorageName('second')} />;
}

async function seedMove(services, storageName, moveName) {
  const connection = await services.databaseDriver.openDatabase(storageName);
  await seedRecords(await openRecordStore(connection), { move: [buildMove({ name: moveName })] });
}

it('opens the link of the notification that launched the app', async () => {
  const services = createTestServices();
  services.notifications.emitTap('boxturtle://deposits');

  await renderApp({ services });

  expect(await screen.findByRole('heading', { name: 'Deposits due back' })).toBeOnTheScreen();
});

it('returns to the existing tabs when a checklist notification is tapped', async () => {
  const { services } = await renderApp();
  await pressButton('Maple Street, switch move');

  await act(async () => services.notifications.emitTap('boxturtle://checklist'));

  const tabs = screen.getAllByRole('tab', { name: 'Checklist', includeHiddenElements: true });
  expect(tabs).toHaveLength(1);
  expect(tabs[0]).toBeVisible();
});

it('opens a launch link that takes 500 ms to read', async () => {
  jest
    .mocked(Linking.getInitialURL)
    .mockImplementationOnce(
      () => new Promise((resolve) => setTimeout(() => resolve('boxturtle://deposits'), 500)),
    );

  await renderApp();

  expect(screen.getByRole('heading', { name: 'Deposits due back' })).toBeOnTheScreen();
});

describe('with a launch link', () => {
  beforeEach(() => jest.mocked(Linking.getInitialURL).mockResolvedValue('boxturtle://deposits'));
  afterEach(() => jest.mocked(Linking.getInitialURL).mockResolvedValue(null));

  it('does not open it again after an account switch', async () => {
    const services = createTestServices();
    await seedMove(services, STORAGE_NAME_SETTING.defaultValue, 'Maple Street');
    await seedMove(services, 'second', 'Lake house');
    render(
      <App services={services}>
        <SwitchStorageButton />
      </App>,
    );

    await pressButton('Switch storage');

    expect(await screen.findByRole('button', { name: 'Lake house, switch move' })).toBeVisible();
  });
});
