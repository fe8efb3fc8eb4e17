import { screen } from '@testing-library/react-native';
import times from 'lodash/times';
import { buildCost } from '../../../../dev/samples/recordBuilders';
import {
  enterText,
  openTab,
  pressButton,
  pressByRole,
  triggerAccessibilityAction,
} from '../../../__tests__/support/interactions';
import { renderApp } from '../../../__tests__/support/renderApp';
import { DEPOSIT, openCosts, TRUCK } from './support/openCosts';

it('shows the empty state without costs', async () => {
  await openCosts([]);

  expect(await screen.findByText('No costs logged')).toBeOnTheScreen();
});

it('shows the paid, outstanding and refundable totals', async () => {
  await openCosts([TRUCK, DEPOSIT]);

  expect(await screen.findByLabelText('Paid so far, $700.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Outstanding, $600.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Deposits due back, $500.00')).toBeOnTheScreen();
});

it('opens the Paywall for the 11th free cost and saves nothing', async () => {
  const { readRecords } = await openCosts(times(10, () => buildCost()));

  await pressButton('Add cost');

  expect(await screen.findByText('You’ve logged all 10 free costs.')).toBeOnTheScreen();
  expect(await readRecords('cost')).toHaveLength(10);
});

it('filters the rows but not the totals', async () => {
  await openCosts([TRUCK, DEPOSIT]);

  await pressByRole('radio', 'Still to pay');

  expect(screen.getByText('Truck')).toBeOnTheScreen();
  expect(screen.queryByText('Key deposit')).toBeNull();
  expect(screen.getByLabelText('Paid so far, $700.00')).toBeOnTheScreen();
});

it('pays a cost in full from its row', async () => {
  await openCosts([TRUCK]);

  await triggerAccessibilityAction(/^Truck/, 'Paid in full');

  expect(await screen.findByRole('button', { name: /^Truck, \$800.00, Paid/ })).toBeOnTheScreen();
});

it.each(['Paid in full', 'Delete'])('undoes the row action "%s"', async (actionName) => {
  await openCosts([TRUCK]);
  await triggerAccessibilityAction(/^Truck/, actionName);

  await pressButton('Undo');

  expect(await screen.findByRole('button', { name: /^Truck, \$200.00/ })).toBeOnTheScreen();
});

it('replaces a suggestion with the cost that it prefilled', async () => {
  await openCosts([]);
  await pressButton('Add Pet deposit');
  await enterText('Paid', '300');

  await pressButton('Save');

  expect(await screen.findByLabelText(/^Pet deposit, \$300.00, Due back/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Add Pet deposit')).toBeNull();
});

it('lists a cost that was logged from a task', async () => {
  await renderApp();
  await pressButton('Search tasks');
  await enterText('Search tasks', 'elevator');
  await pressButton(/^Book the elevator at both buildings/);
  await pressButton(/^Log a cost/);
  await enterText('Paid', '200');

  await pressButton('Save');
  await pressButton('Back');
  await pressButton('Back');
  await openTab('Costs');

  expect(await screen.findByLabelText(/^Elevator deposit, \$200.00, Due back/)).toBeOnTheScreen();
});
