import { screen } from '@testing-library/react-native';
import { buildCustomTask, buildMetadata } from '../../../../dev/samples/recordBuilders';
import { openTab, pressButton } from '../../../__tests__/support/interactions';
import { renderApp } from '../../../__tests__/support/renderApp';

it.each([
  ['Move Day', 'Follow every box'],
  ['Budget report', 'See where it all goes'],
  ['New home setup', 'Settle in, step by step'],
  ['Assistant', 'Ask about your move'],
  ['Moves', 'Plan another move'],
  ['Share card', 'Share the big news'],
])('opens the Paywall from the lock on %s', async (entryTitle, expectedHeadline) => {
  await renderApp();
  await openTab('More');

  await pressButton(`${entryTitle}, locked`);

  expect(await screen.findByRole('heading', { name: expectedHeadline })).toBeOnTheScreen();
});

it('discards the locked action when the Paywall is closed', async () => {
  await renderApp();
  await openTab('More');
  await pressButton('Share card, locked');
  await pressButton('Close');
  await pressButton('Go Premium');

  await pressButton('Get Premium');

  expect(await screen.findByLabelText('Share card')).toBeOnTheScreen();
});

it('keeps new home progress readable without premium', async () => {
  const task = buildCustomTask({ list: 'newHome', done: true });
  await renderApp({ records: { task: [task] } });
  await openTab('More');

  await pressButton('New home setup');

  expect(await screen.findByText(/^1 of \d+ done$/)).toBeOnTheScreen();
});

it('does not lock an assistant with chat history without premium', async () => {
  const metadata = buildMetadata('message');
  const message = {
    ...metadata,
    role: 'user',
    text: 'Hello',
    createdAt: metadata.updatedAt,
    failed: false,
  };
  await renderApp({ records: { chatMessage: [message] } });

  await openTab('More');

  expect(await screen.findByLabelText('Assistant')).toBeOnTheScreen();
});
