import { screen } from '@testing-library/react-native';
import { getDateFromToday } from '../../../../dev/samples/recordBuilders';
import {
  createSignedInServices,
  createSignedOutServices,
  TIMEOUT_ERROR,
} from '../../../__tests__/support/apiMock';
import { enterText, openTab, pressButton } from '../../../__tests__/support/interactions';
import { renderApp } from '../../../__tests__/support/renderApp';

const ROUTE = 'POST /assistant';
const QUESTION = 'where do i start';
const ANSWER = 'Start with the room you use least.';

async function openAssistant() {
  await openTab('More');
  await pressButton(/^Assistant/);
}

async function renderAssistant(createServices = createSignedInServices) {
  const { services, api } = await createServices();
  const app = await renderApp({ services, isPremium: true });
  await openAssistant();
  return { ...app, api };
}

async function sendQuestion() {
  await enterText('Your question', QUESTION);
  await pressButton('Send');
}

it('sends the question with the context of the move', async () => {
  const { api } = await renderAssistant();

  await sendQuestion();

  await screen.findByText(ANSWER);
  expect(api.listRequests(ROUTE)[0].body).toEqual({
    text: QUESTION,
    type: 'apartment',
    date: getDateFromToday(60),
    percentDone: 0,
    clientDate: getDateFromToday(0),
    openTaskKeys: expect.arrayContaining(['schedule-internet']),
    taskDueDates: {},
  });
});

it('shows "Needs a connection" and keeps the draft offline', async () => {
  const { services } = await renderAssistant();
  services.network.setOnline(false);
  await screen.findByText('Needs a connection');

  await sendQuestion();

  expect(screen.getByDisplayValue(QUESTION)).toBeOnTheScreen();
});

it('keeps the draft across a restart', async () => {
  const { restartApp } = await renderAssistant();
  await enterText('Your question', QUESTION);

  await restartApp();
  await openAssistant();

  expect(await screen.findByDisplayValue(QUESTION)).toBeOnTheScreen();
});

it('retries a timed-out question without duplicating it', async () => {
  const { api, readRecords } = await renderAssistant();
  api.setResponse(ROUTE, TIMEOUT_ERROR);
  await sendQuestion();
  await screen.findByText('That didn’t go through');
  api.resetResponse(ROUTE);

  await pressButton('Retry');

  await screen.findByText(ANSWER);
  expect(await readRecords('chatMessage')).toMatchObject([
    { text: QUESTION, failed: false },
    { text: ANSWER },
  ]);
});

describe('while the answer is pending', () => {
  async function sendUnansweredQuestion() {
    const app = await renderAssistant();
    app.api.setResponse(ROUTE, () => new Promise(() => undefined));
    await sendQuestion();
    await screen.findByText(QUESTION);
    return app;
  }

  it('shows the typing indicator after the screen is reopened', async () => {
    await sendUnansweredQuestion();
    await pressButton('Back');

    await openAssistant();

    expect(await screen.findByLabelText('Looking for an answer')).toBeOnTheScreen();
  });

  it('offers Retry after the app is closed', async () => {
    const { restartApp } = await sendUnansweredQuestion();

    await restartApp();
    await openAssistant();

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeEnabled();
  });
});

it('shows the daily limit with its reset time', async () => {
  const { api } = await renderAssistant();
  const resetAt = new Date(Date.now() + 3 * 3_600_000).toISOString();
  api.setResponse(ROUTE, { status: 429, body: { code: 'daily_limit_reached', resetAt } });

  await sendQuestion();

  expect(await screen.findByText('You can ask again in 3 hours.')).toBeOnTheScreen();
});

it('posts the purchase and asks again after a 403', async () => {
  const { api } = await renderAssistant();
  const postCount = api.listRequests('POST /entitlement').length;
  api.setResponse(ROUTE, () =>
    api.listRequests('POST /entitlement').length > postCount
      ? { body: { text: ANSWER } }
      : { status: 403, body: { code: 'premium_required' } },
  );

  await sendQuestion();

  expect(await screen.findByText(ANSWER)).toBeOnTheScreen();
});

it('sends a related question when it is pressed', async () => {
  const { api } = await renderAssistant();
  api.setResponse(ROUTE, { body: { text: 'Try one of these:\n• How do I pack plates?' } });
  await sendQuestion();
  await screen.findByRole('button', { name: 'How do I pack plates?', disabled: false });
  api.resetResponse(ROUTE);

  await pressButton('How do I pack plates?');

  await screen.findByText(ANSWER);
  expect(api.listRequests(ROUTE)[1].body.text).toBe('How do I pack plates?');
});

it.each([
  [950, '50 characters left'],
  [1002, 'Keep it to 1,000 characters (2 too many)'],
])('counts a draft of %i characters', async (length, expectedText) => {
  await renderAssistant();

  await enterText('Your question', 'x'.repeat(length));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('asks a signed-out user to sign in', async () => {
  await renderAssistant(createSignedOutServices);

  expect(await screen.findByText('Sign in to ask')).toBeOnTheScreen();
});
