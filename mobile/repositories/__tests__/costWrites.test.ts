import { buildCost } from '../../../dev/samples/recordBuilders';
import { addCostPayment, markCostPaid, removeCostPayment, updateCost } from '../costWrites';
import { openBoxStore } from './support/openBoxStore';

const COST_ID = 'cost-1';
const PARTIAL_REFUND = { paidCents: 500, refundable: true, refunded: true, withheldCents: 300 };

/** Stores a cost with `storedFields`, applies `write` to it and returns the result. */
async function applyWrite(storedFields, write, argument) {
  const store = await openBoxStore([], { cost: [buildCost({ ...storedFields, id: COST_ID })] });
  await store.runWrite((writer) => write(writer, COST_ID, argument));
  const [cost] = await store.readRecords('cost');
  return cost;
}

it('keeps the stored fields that the edits omit', async () => {
  const cost = await applyWrite(PARTIAL_REFUND, updateCost, { title: 'Key deposit' });

  expect(cost).toMatchObject({ title: 'Key deposit', paidCents: 500, withheldCents: 300 });
});

it('caps the stored withheldCents at an edited paidCents', async () => {
  const cost = await applyWrite(PARTIAL_REFUND, updateCost, { paidCents: 100 });

  expect(cost.withheldCents).toBe(100);
});

it('clears the stored refund when refundable is cleared', async () => {
  const cost = await applyWrite(PARTIAL_REFUND, updateCost, { refundable: false });

  expect(cost).toMatchObject({ refunded: false, withheldCents: 0 });
});

it('adds a payment to the stored paidCents', async () => {
  const cost = await applyWrite({ paidCents: 10 }, addCostPayment, 20);

  expect(cost.paidCents).toBe(30);
});

it('rejects a payment that exceeds the maximum amount', async () => {
  const result = applyWrite({ paidCents: 99_999_999_999 }, addCostPayment, 1);

  await expect(result).rejects.toThrow('paidCents must be at most 99999999999');
});

it('does not remove a payment below 0', async () => {
  const cost = await applyWrite({ paidCents: 10 }, removeCostPayment, 20);

  expect(cost.paidCents).toBe(0);
});

it('does not lower an overpayment when marking a cost as paid', async () => {
  const cost = await applyWrite({ estimatedCents: 100, paidCents: 150 }, markCostPaid);

  expect(cost.paidCents).toBe(150);
});
