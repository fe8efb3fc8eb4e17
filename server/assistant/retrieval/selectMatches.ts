import sumBy from 'lodash/sumBy';
import type { SearchableEntry } from '../knowledge/searchableEntries';
import type { EntryMatch } from './searchIndex';

const MIN_ANSWER_CONFIDENCE = 0.4;
const MIN_ALTERNATIVE_CONFIDENCE = 0.15;
const MIN_PAIR_CONFIDENCE = 0.55;
const MIN_OFF_TOPIC_CONFIDENCE = 0.3;
const MIN_RELATED_CONFIDENCE = 0.03;

function isOffTopicQuestion(matches: EntryMatch[]): boolean {
  const offTopicMatches = matches.filter(({ entry }) => entry.source === 'offTopic');
  return sumBy(offTopicMatches, 'confidence') >= MIN_OFF_TOPIC_CONFIDENCE;
}

/**
 * Returns the entries to answer with: none when `matches` are weak or off topic, and two when the
 * question has two likely readings.
 */
export function selectAnswerEntries(matches: EntryMatch[]): SearchableEntry[] {
  const [first, second] = matches;
  if (!first || isOffTopicQuestion(matches)) return [];
  const hasAlternative =
    second?.entry.source === 'knowledge' &&
    second.confidence >= MIN_ALTERNATIVE_CONFIDENCE &&
    first.confidence + second.confidence >= MIN_PAIR_CONFIDENCE;
  if (hasAlternative) return [first.entry, second.entry];
  return first.confidence >= MIN_ANSWER_CONFIDENCE ? [first.entry] : [];
}

/** Returns the titles of the knowledge entries that match in part. */
export function selectRelatedQuestions(matches: EntryMatch[]): string[] {
  return matches
    .filter(
      ({ entry, confidence }) =>
        entry.source === 'knowledge' && confidence >= MIN_RELATED_CONFIDENCE,
    )
    .flatMap(({ entry }) => entry.questions.slice(0, 1));
}
