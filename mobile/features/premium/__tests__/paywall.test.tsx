import { act, screen } from '@testing-library/react-native';
import noop from 'lodash/noop';
import times from 'lodash/times';
import { buildCustomTask } from '../../../../dev/samples/recordBuilders';
import {
  enterText,
  openTab,
  pressButton,
  pressByRole,
} from '../../../__tests__/support/interactions';
import { createTestServices, renderApp } from '../../../__tests__/support/renderApp';

let services;
let billing;

beforeEach(() => {
  services = createTestServices();
  billing = services.billing;
});

async function openPaywall() {
  await renderApp({ services });
  await openTab('More');
  await pressButton('New home setup, locked');
}

function findUnlockedScreen() {
  return screen.findByRole('heading', { name: 'New home setup' });
}

describe('plans', () => {
  it('offers no purchase while the prices load', async () => {
    jest.spyOn(billing, 'getPlans').mockReturnValue(new Promise(noop));

    await openPaywall();

    expect(await screen.findByText('Getting prices…')).toBeOnTheScreen();
    expect(screen.queryByText('Get Premium')).not.toBeOnTheScreen();
  });

  it('loads the prices on a retry after the store was unreachable', async () => {
    billing.setReachable(false);
    await openPaywall();
    await screen.findByText('We can’t reach the store');
    billing.setReachable(true);

    await pressButton('Try again');

    expect(await screen.findByText('Renews at $4.99 a month until you cancel.')).toBeOnTheScreen();
  });
});

describe('buying', () => {
  it('buys the selected plan and resumes the locked action', async () => {
    await openPaywall();
    await pressByRole('radio', 'Yearly, $19.99 per year');

    await pressButton('Get Premium');

    expect(await findUnlockedScreen()).toBeOnTheScreen();
    expect((await billing.getEntitlement()).productId).toBe('boxturtle.premium.yearly');
  });

  it.each([
    ['fail', 'That didn’t go through'],
    ['pending', 'Waiting for approval'],
  ])('explains the outcome %s', async (outcome, expectedText) => {
    billing.setNextOutcome(outcome);
    await openPaywall();

    await pressButton('Get Premium');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('shows no error after a cancellation', async () => {
    billing.setNextOutcome('cancel');
    await openPaywall();

    await pressButton('Get Premium');

    expect(await screen.findByRole('button', { name: 'Get Premium', busy: false })).toBeEnabled();
    expect(screen.queryByText('That didn’t go through')).not.toBeOnTheScreen();
  });

  it('resumes the locked action when a pending purchase is approved', async () => {
    billing.setNextOutcome('pending');
    await openPaywall();
    await pressButton('Get Premium');

    await act(billing.completePendingPurchase);

    expect(await findUnlockedScreen()).toBeOnTheScreen();
  });

  it.each([
    ['Terms', 'Canceling and refunds'],
    ['Privacy', 'Deleting your data'],
  ])('keeps the %s page open when premium arrives', async (linkName, heading) => {
    await openPaywall();
    await pressButton(linkName);

    await act(billing.grantPremium);

    expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
  });
});

describe('restoring', () => {
  it('resumes the locked action when the store has a purchase', async () => {
    await openPaywall();
    await billing.buy('boxturtle.premium.monthly');

    await pressButton('Restore purchase');

    expect(await findUnlockedScreen()).toBeOnTheScreen();
  });

  it.each([
    [true, 'Nothing to restore'],
    [false, 'We couldn’t check your purchases'],
  ])('with no purchase and isReachable %s shows "%s"', async (isReachable, expectedText) => {
    await openPaywall();
    billing.setReachable(isReachable);

    await pressButton('Restore purchase');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('with 5 custom tasks', () => {
  const records = { task: times(5, () => buildCustomTask()) };

  it('opens the Paywall for a 6th (acceptance check 7)', async () => {
    await renderApp({ records });

    await pressButton(/^Add task/);

    expect(await screen.findByText('You’ve added all 5 free tasks.')).toBeOnTheScreen();
  });

  it('keeps the input of a refused form through a purchase', async () => {
    await renderApp({ records, services, isPremium: true });
    await pressButton('Add task');
    await enterText('Title', 'Borrow a dolly');
    await act(billing.expirePremium);
    await pressButton('Save');

    await pressButton('Get Premium');
    await pressButton('Save');

    expect(await screen.findByRole('checkbox', { name: 'Borrow a dolly' })).toBeOnTheScreen();
  });
});
