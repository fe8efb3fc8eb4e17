import { paginateSections } from '../paginateSections';

const METRICS = { pageHeight: 100, titleHeight: 30, headingHeight: 10 };

function paginateRowHeights(sectionRowHeights) {
  const sections = sectionRowHeights.map((heights) => ({
    rows: heights.map((height) => ({ height })),
  }));
  return paginateSections(sections, METRICS);
}

it.each([
  ['fills a page exactly', [[20, 40]], [[[20, 40]]]],
  ['moves a row that does not fit to the next page', [[20, 41]], [[[20]], [[41]]]],
  ['reserves titleHeight on the first page only', [[60, 50, 40]], [[[60]], [[50, 40]]]],
  ['reserves headingHeight for a continuation', [[60, 50, 41]], [[[60]], [[50]], [[41]]]],
  ['moves a heading together with its first row', [[40], [11]], [[[40]], [[11]]]],
  ['returns one empty page for no sections', [], [[]]],
])('%s', (_, sectionRowHeights, expectedHeights) => {
  const pages = paginateRowHeights(sectionRowHeights);

  const heights = pages.map((page) => page.map(({ rows }) => rows.map((row) => row.height)));
  expect(heights).toEqual(expectedHeights);
});

it('sets isContinuation on the later fragments of a section', () => {
  const fragments = paginateRowHeights([[60, 20], [20]]).flat();

  expect(fragments.map((fragment) => fragment.isContinuation)).toEqual([false, true, false]);
});
