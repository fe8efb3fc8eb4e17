import { screen } from '@testing-library/react-native';
import { buildCost } from '../../../../dev/samples/recordBuilders';
import {
  enterText,
  pressButton,
  pressButtonTwice,
  pressByRole,
} from '../../../__tests__/support/interactions';
import { DEPOSIT, openCosts, TRUCK } from './support/openCosts';

const GERMAN = { currency: 'EUR', locale: { languageTag: 'de-DE', decimalSeparator: ',' } };

async function enterNewCost(title, paid) {
  await pressButton('Add cost');
  await enterText('Title', title);
  await enterText('Paid', paid);
}

async function enterPayment(text) {
  await pressButton('Add payment');
  await enterText('Payment', text);
}

it('totals 0.10 and 0.20 as 0.30', async () => {
  await openCosts([buildCost({ paidCents: 10 })]);
  await enterNewCost('Stamp', '0.20');

  await pressButton('Save');

  expect(await screen.findByLabelText('Paid so far, $0.30')).toBeOnTheScreen();
});

it('saves one cost after a double press', async () => {
  const { readRecords } = await openCosts([]);
  await enterNewCost('Bubble wrap', '45');

  await pressButtonTwice('Save');

  await screen.findByText('Added to Supplies');
  expect(await readRecords('cost')).toMatchObject([{ estimatedCents: 4500, paidCents: 4500 }]);
});

it.each([
  ['Security deposit', true],
  ['Deposit for the movers', false],
])('saves a new cost titled %p with refundable %p', async (title, refundable) => {
  const { readRecords } = await openCosts([]);
  await enterNewCost(title, '500');

  await pressButton('Save');

  await screen.findByText(/^Added to/);
  expect(await readRecords('cost')).toMatchObject([{ refundable }]);
});

it('keeps a selected refundable value when the category changes', async () => {
  await openCosts([]);
  await pressButton('Add cost');
  await pressByRole('switch', /^Refundable/);
  await pressByRole('radio', 'Deposits');

  await pressByRole('radio', 'Travel');

  expect(screen.getByRole('switch', { name: /^Refundable/ })).toBeChecked();
});

it('asks before discarding an entered payment', async () => {
  await openCosts([TRUCK]);
  await pressButton(new RegExp(`^${TRUCK.title}`));
  await enterPayment('50');

  await pressButton('Dismiss');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('keeps a selected category when the title changes', async () => {
  await openCosts([]);
  await pressButton('Add cost');
  await pressByRole('radio', 'Travel');

  await enterText('Title', 'Bubble wrap');

  expect(screen.getByRole('radio', { name: 'Travel' })).toBeChecked();
});

it('parses an ambiguous amount with the decimalSeparator of the device', async () => {
  await openCosts([], GERMAN);
  await enterNewCost('Umzug', '1.200');

  await pressButton('Save');

  expect(await screen.findByLabelText('Paid so far, 1.200,00 €')).toBeOnTheScreen();
});

it('does not write a cost that is saved unchanged', async () => {
  const cost = buildCost({ title: 'Umzug', estimatedCents: 0, paidCents: 120_050 });
  const { readRecords } = await openCosts([cost], GERMAN);
  await pressButton(/^Umzug/);

  await pressButton('Save');

  await screen.findByRole('button', { name: 'Add cost' });
  expect(await readRecords('cost')).toEqual([cost]);
});

it('rejects a negative amount inline', async () => {
  const { readRecords } = await openCosts([]);
  await enterNewCost('Tape', '-5');

  await pressButton('Save');

  expect(await screen.findByText('An amount can’t be negative')).toBeOnTheScreen();
  expect(await readRecords('cost')).toEqual([]);
});

it('clears the missing amount error when the paid amount is entered', async () => {
  await openCosts([]);
  await enterNewCost('Tape', '');
  await pressButton('Save');
  await screen.findByText('Enter an estimate or what you paid');

  await enterText('Paid', '5');

  expect(screen.queryByText('Enter an estimate or what you paid')).toBeNull();
});

it('keeps the input after a failed write', async () => {
  const { failWrites } = await openCosts([]);
  await enterNewCost('Tape', '4.50');
  await failWrites();

  await pressButton('Save');

  expect(await screen.findByText(/That didn’t save/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('4.50')).toBeOnTheScreen();
});

it('turns off Refunded with Refundable', async () => {
  await openCosts([{ ...DEPOSIT, refunded: true }]);
  await pressButton(/^Key deposit/);

  await pressByRole('switch', /^Refundable/);

  expect(screen.getByRole('switch', { name: /^Refunded/ })).not.toBeChecked();
});

describe('editing a cost with 200 paid of 800', () => {
  let app;

  beforeEach(async () => {
    app = await openCosts([TRUCK]);
    await pressButton(/^Truck/);
  });

  it('turns on Refundable with Refunded', async () => {
    await pressByRole('switch', /^Refunded/);

    expect(screen.getByRole('switch', { name: /^Refundable/ })).toBeChecked();
  });

  it('copies the estimate with "Paid in full"', async () => {
    await pressButton('Paid in full');

    await pressButton('Save');

    expect(await screen.findByLabelText('Paid so far, $800.00')).toBeOnTheScreen();
  });

  it('adds a payment once after a double press', async () => {
    await enterPayment('150');

    await pressButtonTwice('Save payment');

    await screen.findByText('$150.00 payment added');
    expect(await app.readRecords('cost')).toMatchObject([{ paidCents: 35_000 }]);
  });

  it('keeps the edits saved with a payment when the payment is undone', async () => {
    await enterText('Paid', '250');
    await enterPayment('150');
    await pressButton('Save payment');
    await screen.findByLabelText('Paid so far, $400.00');

    await pressButton('Undo');

    expect(await screen.findByLabelText('Paid so far, $250.00')).toBeOnTheScreen();
  });

  it('asks before discarding an edit', async () => {
    await pressButton('Paid in full');

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('deletes the cost', async () => {
    await pressButton('Delete cost');

    expect(await screen.findByText('No costs logged')).toBeOnTheScreen();
  });
});
