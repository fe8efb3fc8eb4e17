import { act, screen } from '@testing-library/react-native';
import { buildCost } from '../../../../dev/samples/recordBuilders';
import {
  enterText,
  pressButton,
  pressButtonTwice,
  setAppState,
} from '../../../__tests__/support/interactions';
import { COLORS } from '../../../shared/theme';
import { DEPOSIT, openCosts, TRUCK } from './support/openCosts';

describe('deposits', () => {
  beforeEach(async () => {
    await openCosts([TRUCK, DEPOSIT]);
    await pressButton(/^Deposits due back/);
  });

  it('marks a deposit as refunded with one press', async () => {
    await pressButton('Got it back, Key deposit');

    expect(await screen.findByText('All settled')).toBeOnTheScreen();
  });

  it('undoes a refund after a double press', async () => {
    await pressButtonTwice('Got it back, Key deposit');

    await pressButton('Undo');

    expect(await screen.findByRole('heading', { name: 'Waiting on $500.00' })).toBeOnTheScreen();
  });

  it.each([
    ['120', 'You got $380.00 back'],
    ['500.01', 'That’s more than you paid'],
  ])('responds to the withheld amount %s with %j', async (text, expectedText) => {
    await pressButton(/^Only part/);
    await enterText('Amount they kept', text);

    await pressButton('Save refund');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('budget report', () => {
  async function openReport(costs) {
    const app = await openCosts(costs, { isPremium: true });
    await pressButton('Budget report');
    return app;
  }

  it('opens the Paywall for a free user', async () => {
    await openCosts([TRUCK]);

    await pressButton('Budget report, locked');

    expect(await screen.findByText('See where it all goes')).toBeOnTheScreen();
  });

  it('locks when the entitlement expires', async () => {
    const { services } = await openReport([TRUCK]);

    await act(() => services.billing.expirePremium());
    await setAppState('active');

    expect(await screen.findByText('This is part of Premium')).toBeOnTheScreen();
    expect(screen.queryByRole('progressbar')).toBeNull();
  });

  it('shows the paid percentage of a category', async () => {
    await openReport([TRUCK, DEPOSIT]);

    const bar = await screen.findByRole('progressbar', { name: 'Movers paid' });

    expect(bar).toHaveAccessibilityValue({ now: 25 });
  });

  it('shows a category without an estimate as over budget, in text and in red', async () => {
    await openReport([TRUCK, buildCost({ category: 'tips', paidCents: 4000 })]);

    const bar = await screen.findByRole('progressbar', { name: 'Tips paid' });

    expect(bar.children[0].findByType('View')).toHaveStyle({
      width: '100%',
      backgroundColor: COLORS.light.red,
    });
    expect(screen.getByText('$40.00 over')).toBeOnTheScreen();
  });

  it('includes a withheld amount in the net cost', async () => {
    await openReport([TRUCK, { ...DEPOSIT, refunded: true, withheldCents: 12_000 }]);

    expect(await screen.findByLabelText('Projected total, $1,300.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Net cost, $920.00')).toBeOnTheScreen();
  });
});
