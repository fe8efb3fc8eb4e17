import { createTypedBoxNumberSchema, findBoxesByTypedNumber } from '../typedBoxNumber';

const BOXES = [{ number: 7 }, { number: 8 }, { number: 8 }, { number: 70 }];

it.each(['7', ' 7 ', '07', '#7', 'Box 7'])('finds Box 7 for numberText %j', (numberText) => {
  expect(findBoxesByTypedNumber(BOXES, numberText)).toEqual([{ number: 7 }]);
});

it('accepts the number of exactly one box', () => {
  expect(createTypedBoxNumberSchema(BOXES).isValidSync({ numberText: '7' })).toBe(true);
});

it.each([
  ['', 'Type the number on the box, like 7'],
  ['seven', 'Type the number on the box, like 7'],
  ['7.5', 'Type the number on the box, like 7'],
  ['99', 'There’s no Box 99 in this move'],
  ['8', '2 boxes have this number. Pick one below.'],
])('rejects numberText %j', (numberText, expectedMessage) => {
  const schema = createTypedBoxNumberSchema(BOXES);

  expect(() => schema.validateSync({ numberText })).toThrow(expectedMessage);
});
