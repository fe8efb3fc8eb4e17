import {
  createMovingDateSchema,
  createNewMoveSchema,
  getExistingMoveDateRange,
} from '../moveSchema';

const TODAY = '2027-01-08';

function validateNewMove(overrides) {
  return createNewMoveSchema(TODAY).validateSync({ name: 'Oak', movingDate: TODAY, ...overrides });
}

describe('createNewMoveSchema', () => {
  it.each([
    ['today', '2027-01-08'],
    ['today + 365', '2028-01-08'],
  ])('accepts %s as movingDate', (_, movingDate) => {
    expect(validateNewMove({ movingDate })).toEqual({ name: 'Oak', movingDate });
  });

  it.each([
    ['yesterday', '2027-01-07', 'That day has passed. Pick today or later.'],
    ['today + 366', '2028-01-09', 'That’s too far ahead. Pick Jan 8, 2028 or sooner.'],
  ])('rejects %s as movingDate', (_, movingDate, message) => {
    expect(() => validateNewMove({ movingDate })).toThrow(message);
  });

  it.each(['a', 'a'.repeat(40), '🐢'.repeat(40)])('accepts the name %s', (name) => {
    expect(validateNewMove({ name }).name).toBe(name);
  });

  it.each([
    ['', 'Give your move a name'],
    [' \u00a0 ', 'Give your move a name'],
    ['a'.repeat(41), 'Keep it to 40 characters (1 too many)'],
  ])('rejects the name "%s"', (name, message) => {
    expect(() => validateNewMove({ name })).toThrow(message);
  });

  it('trims the name', () => {
    expect(validateNewMove({ name: '  Oak Lane ' }).name).toBe('Oak Lane');
  });
});

describe('createMovingDateSchema for an existing move', () => {
  it.each([
    ['2027-01-07', true],
    ['2028-01-08', true],
    ['2028-01-09', false],
  ])('validates %s as %s', (movingDate, expected) => {
    const schema = createMovingDateSchema(getExistingMoveDateRange(TODAY));

    expect(schema.isValidSync({ movingDate })).toBe(expected);
  });
});
