import { screen } from '@testing-library/react-native';
import { openTab, pressButton } from '../../../__tests__/support/interactions';
import { renderApp } from '../../../__tests__/support/renderApp';

it('resumes the locked action after a purchase', async () => {
  await renderApp();
  await openTab('More');
  await pressButton('New home setup, locked');

  await pressButton('Get Premium');

  expect(await screen.findByRole('heading', { name: 'New home setup' })).toBeOnTheScreen();
});
