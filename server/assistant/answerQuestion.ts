import {
  countDaysBetween,
  getLocalDate,
  getStarterQuestions,
  type AssistantRequest,
  type AssistantResponse,
} from '@boxturtle/domain';
import { composeAnswer } from './contextual/composeAnswer';
import { SEARCHABLE_ENTRIES } from './knowledge/searchableEntries';
import { findSmallTalkAnswer } from './retrieval/findSmallTalkAnswer';
import { createSearchIndex, type EntryMatch } from './retrieval/searchIndex';
import { selectAnswerEntry, selectRelatedQuestions } from './retrieval/selectMatches';

const RELATED_QUESTION_COUNT = 3;

const searchIndex = createSearchIndex(SEARCHABLE_ENTRIES);

/** The app renders each line that starts with "• " and ends with "?" as a button. */
function composeRefusal(matches: EntryMatch[], request: AssistantRequest): string {
  const daysLeft = countDaysBetween(request.clientDate ?? getLocalDate(new Date()), request.date);
  const questions = new Set([
    ...selectRelatedQuestions(matches),
    ...getStarterQuestions(request.type, daysLeft),
  ]);
  return [
    "I don't have a good answer for that. You could try one of these:",
    ...[...questions].slice(0, RELATED_QUESTION_COUNT).map((question) => `• ${question}`),
  ].join('\n');
}

export function answerQuestion(request: AssistantRequest): AssistantResponse {
  const question = searchIndex.parseQuestion(request.text);
  const smallTalkAnswer = findSmallTalkAnswer(question.words);
  if (smallTalkAnswer) return { text: smallTalkAnswer };

  const matches = searchIndex.findMatches(question, request.type);
  const entry = selectAnswerEntry(matches);
  return {
    text: entry ? composeAnswer(entry, request, question.terms) : composeRefusal(matches, request),
  };
}
