import { formatNumberRanges } from '../formatNumberRanges';

it.each([
  [[], ''],
  [[7], '7'],
  [[7, 8], '7, 8'],
  [[1, 2, 3], '1–3'],
  [[1, 2, 3, 4, 5, 8, 10, 11, 12], '1–5, 8, 10–12'],
  [[10, 2], '2, 10'],
  [[7, 8, 8, 9], '7–9'],
])('formats %j as %j', (numbers, expectedText) => {
  expect(formatNumberRanges(numbers)).toBe(expectedText);
});
