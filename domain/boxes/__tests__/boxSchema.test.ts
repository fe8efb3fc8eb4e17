import { suggestBoxNumber } from '../boxNumbers';
import { convertToBoxFields, createBoxSchema } from '../boxSchema';

const VALUES = {
  numberText: '1',
  roomId: 'kitchen',
  items: [],
  itemText: '',
  fragile: false,
  notes: '',
  status: 'packed',
};

function validateValues(overrides) {
  return createBoxSchema([3]).validateSync({ ...VALUES, ...overrides });
}

it.each([
  [' 7 ', 7],
  ['007', 7],
  ['#7', 7],
  ['Box 7', 7],
  ['７', 7],
  ['٧', 7],
  ['99,999', 99_999],
])('reads numberText %j as %i', (numberText, expectedNumber) => {
  expect(convertToBoxFields(validateValues({ numberText })).number).toBe(expectedNumber);
});

it.each(['0', '-1', '1.5', '1,5', '1e3', '7a', '100000'])('rejects numberText %j', (numberText) => {
  expect(() => validateValues({ numberText })).toThrow('Use a whole number from 1 to 99,999');
});

it.each([
  ['Give the box a number', { numberText: ' ' }],
  ['Box 3 already exists', { numberText: '03' }],
  ['Choose the room this box goes to', { roomId: '' }],
  ['Keep it to 80 characters (1 too many)', { itemText: 'x'.repeat(81) }],
  ['Keep it to 1,000 characters (1 too many)', { notes: 'x'.repeat(1001) }],
])('reports %j', (expectedMessage, overrides) => {
  expect(() => validateValues(overrides)).toThrow(expectedMessage);
});

it.each([
  [[], 1],
  [[10, 2], 11],
  [[1, 2, 99_999], 3],
])('for usedNumbers %j, suggests %i', (usedNumbers, expectedNumber) => {
  expect(suggestBoxNumber(usedNumbers)).toBe(expectedNumber);
});
