import {
  countDaysBetween,
  getStarterQuestions,
  type AssistantRequest,
  type AssistantResponse,
} from '@boxturtle/domain';
import { composeAnswer } from './contextual/composeAnswer';
import { getClientDate } from './contextual/moveContext';
import { SEARCHABLE_ENTRIES, type SearchableEntry } from './knowledge/searchableEntries';
import { findCrisisAnswer } from './retrieval/findCrisisAnswer';
import { findSmallTalkAnswer } from './retrieval/findSmallTalkAnswer';
import { createSearchIndex, type EntryMatch } from './retrieval/searchIndex';
import { selectAnswerEntries, selectRelatedQuestions } from './retrieval/selectMatches';

const RELATED_QUESTION_COUNT = 3;
const MAX_COMBINED_WORD_COUNT = 140;

const searchIndex = createSearchIndex(SEARCHABLE_ENTRIES);

/** The app renders each line that starts with "• " and ends with "?" as a button. */
function composeRefusal(matches: EntryMatch[], request: AssistantRequest): string {
  const daysLeft = countDaysBetween(getClientDate(request), request.date);
  const questions = new Set([
    ...selectRelatedQuestions(matches),
    ...getStarterQuestions(request.type, daysLeft),
  ]);
  return [
    "I don't have a good answer for that. You could try one of these:",
    ...[...questions].slice(0, RELATED_QUESTION_COUNT).map((question) => `• ${question}`),
  ].join('\n');
}

/** Appends the answer of `entry`, or only its question when the result would be too long. */
function appendAlternative(
  answer: string,
  entry: SearchableEntry,
  request: AssistantRequest,
): string {
  const [title] = entry.questions;
  const combinedAnswer = `${answer}\n\nIn case you meant "${title}"\n${composeAnswer(entry, request, [])}`;
  const isTooLong = combinedAnswer.split(/\s+/).length > MAX_COMBINED_WORD_COUNT;
  return isTooLong ? `${answer}\n\nOr did you mean this one:\n• ${title}` : combinedAnswer;
}

export function answerQuestion(request: AssistantRequest): AssistantResponse {
  const question = searchIndex.parseQuestion(request.text);
  const fixedAnswer = findCrisisAnswer(question.words) ?? findSmallTalkAnswer(question.words);
  if (fixedAnswer) return { text: fixedAnswer };

  const matches = searchIndex.findMatches(question, request.type);
  const [entry, alternativeEntry] = selectAnswerEntries(matches);
  if (!entry) return { text: composeRefusal(matches, request) };

  const answer = composeAnswer(entry, request, question.terms);
  if (!alternativeEntry) return { text: answer };
  return { text: appendAlternative(answer, alternativeEntry, request) };
}
