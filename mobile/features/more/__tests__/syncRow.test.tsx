import { screen } from '@testing-library/react-native';
import {
  createSignedInServices,
  createSignedOutServices,
} from '../../../__tests__/support/apiMock';
import { openTab, pressButton } from '../../../__tests__/support/interactions';
import { renderApp } from '../../../__tests__/support/renderApp';

it('opens sign-in when signed out', async () => {
  await renderApp({ services: createSignedOutServices().services });
  await openTab('More');

  await pressButton('Sign in to back up, Sync off – data on this device only');

  expect(await screen.findByRole('button', { name: 'Email me a code' })).toBeOnTheScreen();
});

it('opens the account screen when signed in', async () => {
  const { services } = await createSignedInServices();
  await renderApp({ services });
  await openTab('More');

  await pressButton('Your account, Sync on');

  expect(await screen.findByRole('button', { name: /^Sign out/ })).toBeOnTheScreen();
});
