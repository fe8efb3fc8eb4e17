import { formatCellSize, getCellOrigin, LABEL_SHEETS, paginateLabels } from '../labelSheets';

const AVERY_5163 = LABEL_SHEETS.letter.adhesive;

describe('paginateLabels', () => {
  it('starts at cell 5 after skipping 4 cells', () => {
    expect(paginateLabels(['a', 'b'], AVERY_5163, 4)).toEqual([[null, null, null, null, 'a', 'b']]);
  });

  it('starts later pages at their first cell', () => {
    const pages = paginateLabels(['a', 'b', 'c'], AVERY_5163, 9);

    expect(pages[1]).toEqual(['b', 'c']);
  });

  it('returns no page for no labels', () => {
    expect(paginateLabels([], AVERY_5163, 4)).toEqual([]);
  });

  it.each([-1, 10])('rejects startIndex %i', (startIndex) => {
    expect(() => paginateLabels(['a'], AVERY_5163, startIndex)).toThrow(
      `startIndex must be between 0 and 9, received ${startIndex}`,
    );
  });
});

it.each([
  ['letter', 4, 11.7, 324],
  ['letter', 9, 313.2, 612],
  ['a4', 7, 301.35, 612.93],
])('positions adhesive %s cell %i at %d, %d', (paperSize, cellIndex, x, y) => {
  const origin = getCellOrigin(LABEL_SHEETS[paperSize].adhesive, cellIndex);

  expect(origin).toEqual({ x: expect.closeTo(x), y: expect.closeTo(y) });
});

it.each([
  ['letter', 'adhesive', '4 × 2 in'],
  ['letter', 'plain', '7.5 × 3.3 in'],
  ['a4', 'adhesive', '99 × 68 mm'],
  ['a4', 'plain', '185 × 90 mm'],
])('formats the %s %s cell size as %s', (paperSize, media, expectedText) => {
  expect(formatCellSize(LABEL_SHEETS[paperSize][media])).toBe(expectedText);
});
