import { act, screen, waitFor } from '@testing-library/react-native';
import { buildSampleMove } from '../../../../dev/samples/sampleMove';
import { createSignedInServices } from '../../../__tests__/support/apiMock';
import { openTab, pressButton, setAppState } from '../../../__tests__/support/interactions';
import { renderApp } from '../../../__tests__/support/renderApp';

const MONTHLY = 'boxturtle.premium.monthly';

async function openMoreTab(options) {
  const app = await renderApp(options);
  await openTab('More');
  return app;
}

async function openMoreTabWithAccountPremium() {
  const { services, api } = await createSignedInServices();
  const body = { premium: true, productId: MONTHLY, expiresAt: '2100-01-01T00:00:00.000Z' };
  api.setResponse('GET /entitlement', { body });
  await openMoreTab({ services });
  await screen.findByText('Included with your account');
  return api;
}

async function openSampleBoard() {
  const { services } = await openMoreTab({ records: buildSampleMove(), isPremium: true });
  await pressButton('Move Day');
  await screen.findByLabelText('Loaded, 6 boxes');
  return services.billing;
}

describe('the store entitlement', () => {
  it('survives a restart while the store is unreachable', async () => {
    const { services, restartApp } = await openMoreTab({ isPremium: true });
    services.billing.setReachable(false);

    await restartApp();
    await openTab('More');

    expect(screen.getByLabelText('Move Day')).toBeOnTheScreen();
  });

  it.each([
    ['on foreground', () => setAppState('active')],
    ['on reconnection', ({ network }) => act(async () => network.setOnline(true))],
  ])('is refreshed %s', async (_, emitEvent) => {
    const { services } = await openMoreTab();
    await services.billing.buy(MONTHLY);

    await emitEvent(services);

    expect(await screen.findByText(/^Paid through /)).toBeOnTheScreen();
  });

  it('hides box statuses at expiry', async () => {
    const billing = await openSampleBoard();

    await act(billing.expirePremium);

    expect(screen.queryByLabelText('Loaded, 6 boxes')).toBeNull();
  });

  it('restores box statuses with a new purchase', async () => {
    const billing = await openSampleBoard();
    await act(billing.expirePremium);

    await act(billing.grantPremium);

    expect(await screen.findByLabelText('Loaded, 6 boxes')).toBeOnTheScreen();
  });
});

describe('the account entitlement', () => {
  it('receives the proof of a purchase', async () => {
    const { services, api } = await createSignedInServices();
    await openMoreTab({ services });
    await pressButton('Go Premium');

    await pressButton('Get Premium');

    const { proof } = await services.billing.getEntitlement();
    await waitFor(() =>
      expect(api.listRequests('POST /entitlement')).toMatchObject([{ body: proof }]),
    );
  });

  it('ends at sign-out', async () => {
    await openMoreTabWithAccountPremium();
    await pressButton('Settings');

    await pressButton(/^Sign out/);

    expect(await screen.findByText('Free plan')).toBeOnTheScreen();
  });

  it('stays in effect when the session expires', async () => {
    const api = await openMoreTabWithAccountPremium();
    api.setResponse('GET /entitlement', { status: 401 });

    await setAppState('active');
    await pressButton('Not now');

    expect(await screen.findByText('Included with your account')).toBeOnTheScreen();
  });
});

describe('the subscription section', () => {
  it('opens the subscription page of the store', async () => {
    const { services } = await openMoreTab({ isPremium: true });
    jest.spyOn(services.billing, 'openSubscriptionPage');
    await pressButton('Settings');

    await pressButton('Manage subscription');

    expect(services.billing.openSubscriptionPage).toHaveBeenCalledTimes(1);
  });

  it('restores a purchase', async () => {
    const { services } = await openMoreTab();
    await services.billing.buy(MONTHLY);
    await pressButton('Settings');

    await pressButton('Restore purchase');

    expect(await screen.findByText('Your purchase is restored')).toBeOnTheScreen();
  });
});
