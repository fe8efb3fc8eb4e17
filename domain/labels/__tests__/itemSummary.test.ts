import { formatItemSummary } from '../itemSummary';

it.each([
  ['returns empty text for no items', [], ''],
  ['lists items that fit', ['Plates', 'bowls'], 'Plates, bowls'],
  ['counts the items that do not fit', ['Plates', 'x'.repeat(60), 'bowls'], 'Plates +2 more'],
  ['truncates a long first item', ['x'.repeat(80)], `${'x'.repeat(55)}…`],
])('%s', (_, items, expectedSummary) => {
  expect(formatItemSummary(items)).toBe(expectedSummary);
});
