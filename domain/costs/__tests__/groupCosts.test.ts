import { filterCosts, groupCostsByCategory } from '..';
import { buildCost } from '../../../dev/samples/recordBuilders';

it('returns subtotals of the non-empty categories in display order', () => {
  const costs = [
    buildCost({ category: 'tips', paidCents: 10 }),
    buildCost({ category: 'movers', paidCents: 500 }),
    buildCost({ category: 'tips', paidCents: 20 }),
  ];

  const groups = groupCostsByCategory(costs);

  expect(groups).toMatchObject([
    { category: 'movers', totals: { paidCents: 500 } },
    { category: 'tips', totals: { paidCents: 30 } },
  ]);
});

it('sorts a category by descending date, then by descending index', () => {
  const costs = [
    buildCost({ id: 'first', date: '2027-01-05' }),
    buildCost({ id: 'second', date: '2026-12-20' }),
    buildCost({ id: 'third', date: '2027-01-05' }),
  ];

  const [group] = groupCostsByCategory(costs);

  expect(group.costs.map(({ id }) => id)).toEqual(['third', 'first', 'second']);
});

it.each([
  ['all', ['unpaid', 'overpaid', 'due', 'refunded']],
  ['outstanding', ['unpaid']],
  ['refundable', ['due', 'refunded']],
])('applies the filter %s', (filter, expectedIds) => {
  const costs = [
    buildCost({ id: 'unpaid', estimatedCents: 500, paidCents: 499 }),
    buildCost({ id: 'overpaid', estimatedCents: 500, paidCents: 600 }),
    buildCost({ id: 'due', paidCents: 500, refundable: true }),
    buildCost({ id: 'refunded', paidCents: 500, refundable: true, refunded: true }),
  ];

  const filteredCosts = filterCosts(costs, filter);

  expect(filteredCosts.map(({ id }) => id)).toEqual(expectedIds);
});
