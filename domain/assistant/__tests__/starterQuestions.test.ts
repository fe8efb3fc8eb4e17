import { MOVE_TYPES } from '../../moves';
import { getStarterQuestions } from '../starterQuestions';

it.each(MOVE_TYPES)('returns four distinct questions in every phase of a %s move', (moveType) => {
  const questionCounts = [365, 35, 7, 0, -1].map(
    (daysLeft) => new Set(getStarterQuestions(moveType, daysLeft)).size,
  );

  expect(questionCounts).toEqual([4, 4, 4, 4, 4]);
});

it.each([
  [36, 'When should I book movers?'],
  [35, 'How many boxes do I need?'],
  [7, 'Can I leave clothes in the dresser?'],
  [0, 'How much should I tip movers?'],
  [-1, 'When do I get my security deposit back?'],
])('with daysLeft %i includes "%s"', (daysLeft, expectedQuestion) => {
  expect(getStarterQuestions('apartment', daysLeft)).toContain(expectedQuestion);
});
