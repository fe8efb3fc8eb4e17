import { act, fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { buildCustomTask } from '../../../../dev/samples/recordBuilders';
import { openTab, pressButton } from '../../../__tests__/support/interactions';
import { renderApp } from '../../../__tests__/support/renderApp';

async function openCurrencySheet() {
  await renderApp();
  await openTab('More');
  await pressButton(/^Settings/);
  await pressButton(/^Currency/);
  await screen.findByRole('heading', { name: 'Currency' });
}

it('hides the screen from screen readers while a sheet is open', async () => {
  await openCurrencySheet();

  expect(screen.queryByRole('heading', { name: 'Settings' })).toBeNull();
});

it('exposes the screen again after the sheet closes', async () => {
  await openCurrencySheet();

  await pressButton('Dismiss');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

it('dismisses the keyboard when the selection bar appears', async () => {
  await renderApp({ records: { task: [buildCustomTask({ title: 'Return keys' })] } });
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await act(async () =>
    fireEvent(screen.getByRole('button', { name: /^Return keys/ }), 'longPress'),
  );

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
