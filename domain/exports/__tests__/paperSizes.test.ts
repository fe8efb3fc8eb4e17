import { getDefaultPaperSize } from '../paperSizes';

it.each([
  ['US', 'letter'],
  ['CA', 'letter'],
  ['MX', 'letter'],
  ['GB', 'a4'],
  ['DE', 'a4'],
  [null, 'letter'],
])('defaults regionCode %s to %s', (regionCode, expectedPaperSize) => {
  expect(getDefaultPaperSize(regionCode)).toBe(expectedPaperSize);
});
