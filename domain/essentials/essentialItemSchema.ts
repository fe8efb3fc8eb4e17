import { object, string } from 'yup';
import { createTextSchema } from '../text';
import { ESSENTIAL_CATEGORIES } from './essentialItem';

const MAX_ESSENTIAL_NAME_LENGTH = 80;

export const essentialItemSchema = object({
  name: createTextSchema(MAX_ESSENTIAL_NAME_LENGTH).required('Give the item a name'),
  category: string().oneOf(ESSENTIAL_CATEGORIES).required(),
});
