import type { AssistantRequest } from '@boxturtle/domain';
import type { KnowledgeEntry } from '../knowledge/knowledgeEntry';
import {
  estimateBoxCount,
  estimateStorageSize,
  estimateTip,
  estimateTruckSize,
} from './estimateAnswers';
import { createMoveContext } from './moveContext';
import { parseQuantities } from './parseQuantities';
import {
  describeCountdown,
  describeDueDate,
  describeNextWeek,
  describePriorities,
  describeProgress,
  describeThisWeek,
} from './scheduleAnswers';

/** The term to which the synonyms reduce "how early", "deadline" and similar phrases. */
const TIMING_TERM = 'when';

/** By entry id. The entry's own answer applies when its generator returns undefined. */
export const ANSWER_GENERATORS: Record<string, (request: AssistantRequest) => string | undefined> =
  {
    'plan-this-week': (request) => describeThisWeek(createMoveContext(request)),
    'plan-next-week': (request) => describeNextWeek(createMoveContext(request)),
    'plan-progress': (request) => describeProgress(createMoveContext(request)),
    'plan-priorities': (request) => describePriorities(createMoveContext(request)),
    'plan-countdown': (request) => describeCountdown(createMoveContext(request)),
    'box-count': ({ text }) => estimateBoxCount(parseQuantities(text)),
    'truck-size': ({ text }) => estimateTruckSize(parseQuantities(text)),
    'storage-size': ({ text }) => estimateStorageSize(parseQuantities(text)),
    'tip-amount': ({ text }) => estimateTip(parseQuantities(text)),
  };

/** Returns the answer of `entry`, adapted to the move and to the numbers in `request.text`. */
export function composeAnswer(
  entry: KnowledgeEntry,
  request: AssistantRequest,
  questionTerms: string[],
): string {
  const generatedAnswer = ANSWER_GENERATORS[entry.id]?.(request);
  if (generatedAnswer) return generatedAnswer;
  if (!entry.taskKeys || !questionTerms.includes(TIMING_TERM)) return entry.answer;
  const dueDateSentence = describeDueDate(createMoveContext(request), entry.taskKeys);
  if (!dueDateSentence) return entry.answer;
  // A template's answer starts with its title, which `dueDateSentence` already quotes.
  return `${dueDateSentence}\n\n${entry.answer.replace(`${entry.questions[0]}. `, '')}`;
}
