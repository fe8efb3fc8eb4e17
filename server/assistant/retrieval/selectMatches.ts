import type { SearchableEntry } from '../knowledge/searchableEntries';
import type { EntryMatch } from './searchIndex';

const MIN_ANSWER_CONFIDENCE = 0.5;
const MIN_RELATED_CONFIDENCE = 0.3;

/** Returns undefined when the best of `matches` is weak or off topic. */
export function selectAnswerEntry([bestMatch]: EntryMatch[]): SearchableEntry | undefined {
  if (!bestMatch || bestMatch.entry.source === 'offTopic') return undefined;
  return bestMatch.confidence >= MIN_ANSWER_CONFIDENCE ? bestMatch.entry : undefined;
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
