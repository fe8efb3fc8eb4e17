import { essentialItemSchema } from '../essentialItemSchema';

function validateName(name) {
  return essentialItemSchema.validateSync({ name, category: 'tools' }).name;
}

it('trims name', () => {
  expect(validateName('  Step stool ')).toBe('Step stool');
});

it('accepts a name of 80 characters', () => {
  expect(validateName('a'.repeat(80))).toHaveLength(80);
});

it.each([
  ['   ', 'Give the item a name'],
  ['a'.repeat(81), 'Keep it to 80 characters (1 too many)'],
])('rejects the name %j', (name, expectedMessage) => {
  expect(() => validateName(name)).toThrow(expectedMessage);
});
