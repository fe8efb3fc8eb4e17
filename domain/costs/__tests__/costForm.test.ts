import fc from 'fast-check';
import {
  createCostFormSchema,
  createCostFormValues,
  formatCostForm,
  inferCostCategory,
  normalizeRefund,
  parseCostForm,
  validatePayment,
} from '..';
import { centsArbitrary, PROPERTY_OPTIONS, separatorArbitrary } from './support/arbitraries';

function submitForm(overrides, separator = '.') {
  const values = { ...createCostFormValues('2027-01-08'), title: 'Truck', ...overrides };
  return parseCostForm(createCostFormSchema(separator).validateSync(values), separator);
}

it.each([
  [{ estimated: '800' }, { estimatedCents: 80_000, paidCents: 0 }],
  [{ paid: '45' }, { estimatedCents: 4500, paidCents: 4500 }],
  [{ estimated: ' \u200E', paid: '45' }, { estimatedCents: 4500 }],
  [{ estimated: '0', paid: '45' }, { estimatedCents: 0 }],
])('defaults only the blank amount of %j', (values, expected) => {
  expect(submitForm(values)).toMatchObject(expected);
});

it.each([
  [{ title: ' ', paid: '5' }, 'Give the cost a title'],
  [{ title: 'x'.repeat(81), paid: '5' }, 'Keep it to 80 characters (1 too many)'],
  [{}, 'Enter an estimate or what you paid'],
  [{ estimated: '-5' }, 'An amount can’t be negative'],
  [{ paid: '1.234' }, 'Use at most two decimals'],
  [{ paid: '5 ${path}' }, 'Enter just the amount, without “${path}”'],
  [{ paid: '5', refunded: true, withheld: '5.01' }, 'That’s more than you paid'],
  [{ paid: '5', refunded: true, withheld: 'half' }, 'Enter the amount in digits'],
])('rejects %j', (values, expectedMessage) => {
  expect(() => submitForm(values)).toThrow(expectedMessage);
});

it('accepts a withheld amount equal to the paid amount', () => {
  const fields = submitForm({ paid: '5', refundable: true, refunded: true, withheld: '5' });

  expect(fields.withheldCents).toBe(500);
});

it('ignores the withheld text of a cost that is not refunded', () => {
  const fields = submitForm({ paid: '5', refundable: true, withheld: '900' });

  expect(fields.withheldCents).toBe(0);
});

it('clears refunded when refundable is not set', () => {
  const fields = submitForm({ paid: '5', refunded: true });

  expect(fields.refunded).toBe(false);
});

it('returns the same fields from an unchanged form', () => {
  const fieldsArbitrary = fc
    .record({
      estimatedCents: centsArbitrary,
      paidCents: centsArbitrary,
      withheldCents: centsArbitrary,
      refundable: fc.boolean(),
      refunded: fc.boolean(),
    })
    .map((fields) =>
      normalizeRefund({ ...fields, title: 'Truck', category: 'movers', date: '2027-01-08' }),
    );

  const property = fc.property(fieldsArbitrary, separatorArbitrary, (fields, separator) => {
    expect(submitForm(formatCostForm(fields, separator), separator)).toEqual(fields);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

it.each([
  [0, 100, 'Enter more than 0'],
  [1, 99_999_999_998, undefined],
  [2, 99_999_999_998, 'Keep the total paid under 1 billion'],
])('validates paymentCents %i on paidCents %i', (paymentCents, paidCents, expected) => {
  expect(validatePayment(paymentCents, paidCents)).toBe(expected);
});

it.each([
  ['Bubble wrap', 'supplies'],
  ['TRUCK rental', 'movers'],
  ['Truck fuel', 'travel'],
  ['Tips for the movers', 'tips'],
  ['Deposit for the movers', 'movers'],
  ['Utility deposit', 'deposits'],
  ['Final water bill', 'utilities'],
  ['Bathroom vanity', 'other'],
])('infers the category of %j', (title, expected) => {
  expect(inferCostCategory(title)).toBe(expected);
});
