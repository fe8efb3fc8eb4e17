import { object, string, type InferType } from 'yup';
import { createTextSchema, MAX_NOTES_LENGTH } from '../text';

const MAX_TASK_TITLE_LENGTH = 80;

export const customTaskSchema = object({
  title: createTextSchema(MAX_TASK_TITLE_LENGTH).required('Give the task a title'),
  dueDate: string().required(),
  notes: createTextSchema(MAX_NOTES_LENGTH),
});

export type CustomTaskValues = InferType<typeof customTaskSchema>;
