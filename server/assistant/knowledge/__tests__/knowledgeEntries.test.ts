import { MOVE_TYPES, TASK_TEMPLATES } from '@boxturtle/domain';
import { getAnswer } from '../../__tests__/support/getAnswer';
import { ANSWER_GENERATORS } from '../../contextual/composeAnswer';
import { KNOWLEDGE_ENTRIES } from '../index';

const ENTRY_IDS = KNOWLEDGE_ENTRIES.map(({ id }) => id);
const TEMPLATE_KEYS = TASK_TEMPLATES.map(({ key }) => key);

function findInvalidIds(isValid) {
  return KNOWLEDGE_ENTRIES.filter((entry) => !isValid(entry)).map(({ id }) => id);
}

it('has unique ids', () => {
  expect(ENTRY_IDS).toEqual([...new Set(ENTRY_IDS)]);
});

it('has an entry for every answer generator', () => {
  expect(ENTRY_IDS).toEqual(expect.arrayContaining(Object.keys(ANSWER_GENERATORS)));
});

it.each([
  ['at least 6 phrasings', ({ questions }) => questions.length >= 6],
  ['a title that ends with a question mark', ({ questions }) => questions[0].endsWith('?')],
  ['an answer of at most 120 words', ({ answer }) => answer.split(' ').length <= 120],
  ['an answer without Markdown', ({ answer }) => !/[*_#`•]/.test(answer)],
  ['valid moveTypes', ({ moveTypes = [] }) => moveTypes.every((type) => MOVE_TYPES.includes(type))],
  ['valid taskKeys', ({ taskKeys = [] }) => taskKeys.every((key) => TEMPLATE_KEYS.includes(key))],
])('gives every entry %s', (_description, isValid) => {
  expect(findInvalidIds(isValid)).toEqual([]);
});

it('retrieves every static answer by its title', () => {
  const unreachableIds = findInvalidIds(
    ({ id, questions, answer, moveTypes = ['apartment'] }) =>
      id in ANSWER_GENERATORS || getAnswer(questions[0], { type: moveTypes[0] }).includes(answer),
  );

  expect(unreachableIds).toEqual([]);
});
