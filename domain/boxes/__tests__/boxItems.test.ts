import { appendItems, mergeItems, splitItemList } from '../boxItems';

it.each([
  ['plates\r\n\r\n  soup   bowls \n', ['plates', 'soup bowls']],
  ['plates, bowls;mugs\tpans', ['plates', 'bowls', 'mugs', 'pans']],
  ['- plates\n• bowls\n* mugs\n-', ['plates', 'bowls', 'mugs']],
  ['1. plates\n2)\tbowls', ['plates', 'bowls']],
  ['- [x] plates\n☐ bowls', ['plates', 'bowls']],
  ['盘子，碗、杯子', ['盘子', '碗', '杯子']],
  ['1,000-piece puzzle', ['1,000-piece puzzle']],
  ['1.5 liter jug', ['1.5 liter jug']],
  ['cables (HDMI, USB), mouse', ['cables (HDMI, USB)', 'mouse']],
  [' , ', []],
])('splitItemList splits %j', (text, expectedItems) => {
  expect(splitItemList(text)).toEqual(expectedItems);
});

it('appends an item of 80 characters', () => {
  expect(appendItems([], '🎄'.repeat(80)).items).toEqual(['🎄'.repeat(80)]);
});

it('rejects only the entry that exceeds 80 characters', () => {
  const longItem = 'x'.repeat(81);

  const result = appendItems(['mugs'], `${longItem}\nbowls`);

  expect(result).toEqual({
    items: ['mugs', 'bowls'],
    rejectedText: longItem,
    error: 'Keep it to 80 characters (1 too many)',
  });
});

it('rejects the entries after the 200th item', () => {
  const result = appendItems(Array(199).fill('book'), 'atlas\nglobe\nmap');

  expect(result.items).toHaveLength(200);
  expect(result.rejectedText).toBe('globe, map');
  expect(result.error).toBe('A box holds up to 200 items. Put the rest in another box.');
});

it.each([
  ['additions on both sides', ['a', 'b', 'c'], ['a', 'b', 'd'], ['a', 'b', 'c', 'd']],
  ['the same addition on both sides', ['a', 'b', 'c'], ['a', 'b', 'c'], ['a', 'b', 'c']],
  ['removals on both sides', ['a'], ['b'], []],
  ['a repeated item', ['a', 'b', 'b'], ['a', 'b'], ['a', 'b', 'b']],
])('mergeItems merges %s', (_description, editedItems, storedItems, expectedItems) => {
  expect(mergeItems(['a', 'b'], editedItems, storedItems)).toEqual(expectedItems);
});
