import { parse } from 'papaparse';
import { formatCsv } from '../documents/formatCsv';

it.each([
  ['.', ','],
  [',', ';'],
])('round-trips special characters with decimalSeparator "%s"', (decimalSeparator, delimiter) => {
  const table = [
    ['pots, pans; lids', '32" TV', 'first\nsecond\r\nthird'],
    ['Crêpes für Zoë 🧸', ' padded ', ''],
  ];

  const text = formatCsv(table, decimalSeparator);

  expect(parse(text, { delimiter }).data).toEqual(table);
});

it('writes a byte order mark and CRLF line endings', () => {
  expect(formatCsv([['Box'], [7]], '.')).toBe('\ufeffBox\r\n7');
});

it.each([
  '=SUM(A1)',
  '+1 555 0100',
  '- towels',
  '@home',
  '=SUM(A1)\nsecond line',
  '\n=1+1',
  ' =1+1',
  '＝1+1',
])('prefixes the formula %j with an apostrophe', (cell) => {
  expect(formatCsv([[cell]], '.')).toBe(`\ufeff"'${cell}"`);
});
