import { getPackByDate, getPackingCompletionMessage } from '../packingProgress';

it.each([
  ['2027-02-03', '2027-02-01'],
  ['2028-03-01', '2028-02-28'],
  ['2027-01-01', '2026-12-30'],
])('maps movingDate %s to the pack-by date %s', (movingDate, expectedDate) => {
  expect(getPackByDate(movingDate)).toBe(expectedDate);
});

it.each([
  [{ category: 'sleep', packed: false }, undefined],
  [{ category: 'tools', packed: false }, 'Sleep: all in the bag.'],
  [{ category: 'tools', packed: true }, 'Your bag is packed. Keep it off the truck.'],
])('with the other item %j, packing a sleep item returns %j', (otherItem, expectedMessage) => {
  const item = { id: 'pillows', category: 'sleep', packed: false };

  const message = getPackingCompletionMessage([item, { id: 'other', ...otherItem }], item);

  expect(message).toBe(expectedMessage);
});
