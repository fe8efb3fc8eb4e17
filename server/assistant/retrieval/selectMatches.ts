import type { SearchableEntry } from '../knowledge/searchableEntries';
import type { EntryMatch } from './searchIndex';

const MIN_ANSWER_CONFIDENCE = 0.45;
const MIN_ALTERNATIVE_CONFIDENCE = 0.2;
const MIN_PAIR_CONFIDENCE = 0.55;
const MIN_RELATED_CONFIDENCE = 0.03;

/**
 * Returns the entries to answer with: none when the matches are weak or a likely one is off topic,
 * and two when the question has two likely readings.
 */
export function selectAnswerEntries([first, second]: EntryMatch[]): SearchableEntry[] {
  if (!first || first.entry.source === 'offTopic') return [];
  if (second && second.confidence >= MIN_ALTERNATIVE_CONFIDENCE) {
    if (second.entry.source === 'offTopic') return [];
    if (first.confidence + second.confidence < MIN_PAIR_CONFIDENCE) return [];
    return second.entry.source === 'knowledge' ? [first.entry, second.entry] : [first.entry];
  }
  return first.confidence >= MIN_ANSWER_CONFIDENCE ? [first.entry] : [];
}

/** Returns the titles of the partial matches; none when the best match is off topic. */
export function selectRelatedQuestions(matches: EntryMatch[]): string[] {
  if (matches[0]?.entry.source === 'offTopic') return [];
  return matches
    .filter(
      ({ entry, confidence }) =>
        entry.source === 'knowledge' && confidence >= MIN_RELATED_CONFIDENCE,
    )
    .flatMap(({ entry }) => entry.questions.slice(0, 1));
}
