import { getStarterQuestions, MOVE_TYPES, normalizeSearchText } from '@boxturtle/domain';
import { KNOWLEDGE_ENTRIES } from '../knowledge';
import { getAnswer } from './support/getAnswer';

const GENERATED_ANSWER_PREFIXES = {
  'plan-this-week': "Here's what's due from today",
  'plan-progress': "You're on track.",
  'plan-priorities': 'These matter most',
};

const STARTER_QUESTIONS = MOVE_TYPES.flatMap((type) => {
  const questions = [56, 21, 3, 0, -5].flatMap((daysLeft) => getStarterQuestions(type, daysLeft));
  return [...new Set(questions)].map((question) => [type, question]);
});

it.each(STARTER_QUESTIONS)(
  'answers the %s starter "%s" from the entry that lists it',
  (type, text) => {
    const entry = KNOWLEDGE_ENTRIES.find(({ questions }) =>
      questions.map(normalizeSearchText).includes(normalizeSearchText(text)),
    );

    const answer = getAnswer(text, { type, clientDate: '2027-01-15' });

    expect(answer).toContain(GENERATED_ANSWER_PREFIXES[entry.id] ?? entry.answer);
    expect(answer).not.toContain('you mean');
  },
);
