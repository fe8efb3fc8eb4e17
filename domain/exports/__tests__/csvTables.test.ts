import zipObject from 'lodash/zipObject';
import { buildCost } from '../../../dev/samples/recordBuilders';
import { buildBoxTable, buildCostTable } from '../csvTables';

const BOX = {
  number: 7,
  room: { name: 'Kitchen' },
  items: ['mugs', 'crêpe pan'],
  fragile: true,
  notes: 'Open first',
  photos: [{}],
  status: 'inRoom',
};

it('lists every field of a box', () => {
  expect(buildBoxTable([BOX], { includeStatus: true })).toEqual([
    ['Box', 'Room', 'Items', 'Item count', 'Fragile', 'Notes', 'Photos', 'Status'],
    [7, 'Kitchen', 'mugs, crêpe pan', 2, 'Yes', 'Open first', 1, 'In room'],
  ]);
});

it.each([
  [
    { estimatedCents: 123_450, paidCents: 20_000 },
    { Estimated: '1234.50', Paid: '200', Outstanding: '1034.50' },
  ],
  [
    { paidCents: 50_000, refundable: true },
    { Refundable: 'Yes', 'Due back': '500', Refunded: '0' },
  ],
  [
    { paidCents: 50_000, refundable: true, refunded: true, withheldCents: 7_525 },
    { 'Due back': '0', Refunded: '424.75' },
  ],
])('derives the amounts of cost %j', (overrides, expectedCells) => {
  const [header, row] = buildCostTable([buildCost(overrides)], 'USD', '.');

  expect(zipObject(header, row)).toMatchObject(expectedCells);
});

it('sorts costs by ascending date', () => {
  const costs = [buildCost({ date: '2027-02-01' }), buildCost({ date: '2027-01-15' })];

  const table = buildCostTable(costs, 'USD', '.');

  expect(table.map(([date]) => date)).toEqual(['Date', '2027-01-15', '2027-02-01']);
});
