import { render, screen } from '@testing-library/react-native';
import { pressButton } from '../../__tests__/support/interactions';
import { renderApp } from '../../__tests__/support/renderApp';
import { silenceConsoleErrors } from '../../__tests__/support/silenceConsoleErrors';
import { App } from '../App';

beforeEach(silenceConsoleErrors);

it('opens the stored move on retry after the database failed to open', async () => {
  const { services, restartApp } = await renderApp();
  jest
    .spyOn(services.databaseDriver, 'openDatabase')
    .mockRejectedValueOnce(new Error('disk I/O error'));
  await restartApp();

  await pressButton('Try again');

  expect(await screen.findByText('Maple Street')).toBeOnTheScreen();
});

it('opens the stored move on retry after a render error', async () => {
  const { services } = await renderApp();
  const FailingComponent = jest.fn(() => {
    throw new Error('render failed');
  });
  screen.unmount();
  render(
    <App services={services}>
      <FailingComponent />
    </App>,
  );
  await screen.findByText('Something went wrong');
  FailingComponent.mockImplementation(() => null);

  await pressButton('Try again');

  expect(await screen.findByText('Maple Street')).toBeOnTheScreen();
});
