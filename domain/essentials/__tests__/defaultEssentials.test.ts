import uniq from 'lodash/uniq';
import { array, object, string } from 'yup';
import { DEFAULT_ESSENTIALS } from '../defaultEssentials';
import { ESSENTIAL_CATEGORIES } from '../essentialItem';

const defaultEssentialsSchema = array(
  object({
    key: string()
      .required()
      .matches(/^[a-z]+(-[a-z]+)*$/),
    category: string().required().oneOf(ESSENTIAL_CATEGORIES),
    name: string()
      .required()
      .trim()
      .max(40)
      .matches(/^[^'"]*$/),
  }).exact(),
).strict();

describe('DEFAULT_ESSENTIALS', () => {
  it('satisfies defaultEssentialsSchema', () => {
    expect(() => defaultEssentialsSchema.validateSync(DEFAULT_ESSENTIALS)).not.toThrow();
  });

  it('has at least 45 items', () => {
    expect(DEFAULT_ESSENTIALS.length).toBeGreaterThanOrEqual(45);
  });

  it('covers every category, in display order', () => {
    const categories = uniq(DEFAULT_ESSENTIALS.map(({ category }) => category));

    expect(categories).toEqual(ESSENTIAL_CATEGORIES);
  });

  it.each(['key', 'name'])('has no duplicate %s', (fieldName) => {
    const values = DEFAULT_ESSENTIALS.map((item) => item[fieldName]);

    expect(values).toEqual(uniq(values));
  });
});
