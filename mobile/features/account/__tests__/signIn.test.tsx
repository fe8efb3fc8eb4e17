import { act, screen, waitFor } from '@testing-library/react-native';
import { buildMove } from '../../../../dev/samples/recordBuilders';
import {
  buildPullResponse,
  createSignedInServices,
  createSignedOutServices,
  NETWORK_ERROR,
  TEST_EMAIL,
} from '../../../__tests__/support/apiMock';
import { enterText, openSettings, pressButton } from '../../../__tests__/support/interactions';
import { renderApp } from '../../../__tests__/support/renderApp';

async function openSignInOnFreshInstall() {
  const { services, api } = createSignedOutServices();
  await renderApp({ services, records: { move: [] } });
  await pressButton('I already have an account');
  return api;
}

async function openSignInAfterExpiry() {
  const { services, api } = await createSignedInServices();
  api.setResponse('POST /sync', { status: 401 });
  await renderApp({ services });
  await pressButton('Sign in again');
  api.resetResponse('POST /sync');
  return api;
}

async function submitEmail(email = TEST_EMAIL) {
  await enterText('Email', email);
  await pressButton('Email me a code');
}

async function signIn(email) {
  await submitEmail(email);
  await enterText('Six-digit code', '123456');
}

function listPushedChanges(api, token) {
  const requests = api.listRequests('POST /sync');
  const tokenRequests = requests.filter(({ authorization }) => authorization === `Bearer ${token}`);
  return tokenRequests.flatMap(({ body }) => body.changes);
}

it('names the problem with a mistyped email and sends no request', async () => {
  const api = await openSignInOnFreshInstall();

  await submitEmail('mover.example.com');

  expect(await screen.findByText('Enter an email address like name@example.com')).toBeOnTheScreen();
  expect(api.listRequests('POST /auth/code')).toEqual([]);
});

it.each([
  [/^We couldn’t send the email/, { status: 503, body: { code: 'mail_unavailable' } }],
  [/^Too many tries. Try again in \d+ years/, { status: 429, body: { resetAt: '2100-01-01' } }],
  [/^Can’t connect right now/, NETWORK_ERROR],
])('shows %s when the code request fails', async (expectedMessage, response) => {
  const api = await openSignInOnFreshInstall();
  api.setResponse('POST /auth/code', response);

  await submitEmail();

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it.each([' 123 456\n', '١٢٣٤٥٦'])(
  'submits the code %p at once, with the normalized email',
  async (text) => {
    const api = await openSignInOnFreshInstall();
    await submitEmail(' Mover@Example.com ');

    await enterText('Six-digit code', text);

    expect(api.listRequests('POST /auth/token')).toMatchObject([
      { body: { email: 'mover@example.com', code: '123456' } },
    ]);
  },
);

it('shows the error of a wrong code', async () => {
  const api = await openSignInOnFreshInstall();
  api.setResponse('POST /auth/token', { status: 400, body: { code: 'invalid_code' } });

  await signIn();

  expect(await screen.findByText(/^That code didn’t work/)).toBeOnTheScreen();
});

it('offers a new code after 30 seconds', async () => {
  const api = await openSignInOnFreshInstall();
  await submitEmail();
  const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 30_000);

  await pressButton('Send a new code').finally(() => nowSpy.mockRestore());

  expect(api.listRequests('POST /auth/code')).toHaveLength(2);
});

describe('on a fresh install', () => {
  it('shows progress until the move arrives', async () => {
    const api = await openSignInOnFreshInstall();
    let resolveResponse;
    api.setResponse('POST /sync', () => new Promise((resolve) => (resolveResponse = resolve)));
    await signIn();
    await screen.findByText('Bringing your move back');

    await act(async () => resolveResponse(buildPullResponse({ move: [buildMove()] })));

    expect(await screen.findByRole('tab', { name: 'Checklist' })).toBeOnTheScreen();
  });

  it('offers a retry when the restore fails', async () => {
    const api = await openSignInOnFreshInstall();
    api.setResponse('POST /sync', NETWORK_ERROR);

    await signIn();

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  it('says when the account has no move', async () => {
    await openSignInOnFreshInstall();

    await signIn();

    expect(
      await screen.findByText('There’s no move saved for mover@example.com yet.'),
    ).toBeOnTheScreen();
  });

  it('offers the account actions without a move', async () => {
    await openSignInOnFreshInstall();
    await signIn();

    await pressButton('Switch or manage account');

    expect(await screen.findByRole('button', { name: 'Delete account' })).toBeOnTheScreen();
  });
});

describe('after a 401', () => {
  it('pushes the queue with the next token of the same account', async () => {
    const api = await openSignInAfterExpiry();
    api.setResponse('POST /auth/token', { body: { token: 'token-2', userId: 'user-1' } });

    await signIn();

    await waitFor(() =>
      expect(listPushedChanges(api, 'token-2')).toMatchObject([{ id: 'move-1' }]),
    );
  });

  it('neither shows nor pushes the move when another account signs in', async () => {
    const api = await openSignInAfterExpiry();
    api.setResponse('POST /auth/token', { body: { token: 'token-2', userId: 'user-2' } });

    await signIn('other@example.com');

    expect(await screen.findByText(/no move saved for other@example.com/)).toBeOnTheScreen();
    expect(listPushedChanges(api, 'token-2')).toEqual([]);
  });
});

it('returns to Settings after a sign-in that started there', async () => {
  await renderApp({ services: createSignedOutServices().services });
  await openSettings();
  await pressButton(/^Sign in/);

  await signIn();

  expect(await screen.findByText('Last synced a few seconds ago')).toBeOnTheScreen();
});
