import maxBy from 'lodash/maxBy';
import range from 'lodash/range';
import SearchableMap from 'minisearch/SearchableMap';
import { ENGLISH_WORD_COUNTS, getEnglishWordCount } from './englishWords';

/** The corpus contains typos, nearly all with a lower count. */
const MIN_VALID_WORD_COUNT = 3;
const MIN_CANDIDATE_COUNT = 50;
/** One use in the knowledge base outranks this many in the English corpus. */
const DOMAIN_COUNT_FACTOR = 1000;
const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 7;
const MAX_WORD_LENGTH = 20;
/** Bounds the response time for a question that consists of unknown words. */
const MAX_CORRECTION_COUNT = 8;

function sortLetters(word: string): string {
  return [...word].sort().join('');
}

/** Returns the edit count, with a transposition as one edit; Infinity when it is implausible. */
function countEdits(word: string, candidate: string, levenshteinDistance: number): number {
  if (sortLetters(word) === sortLetters(candidate)) return 1;
  if (levenshteinDistance === 1) return word.length >= MIN_LENGTH_FOR_ONE_EDIT ? 1 : Infinity;
  return word.length >= MIN_LENGTH_FOR_TWO_EDITS && word[0] === candidate[0] ? 2 : Infinity;
}

/**
 * Creates a function that corrects the words found in neither `domainWordCounts` nor English.
 * Candidates include general English, so a misspelled off-topic word stays off topic.
 */
export function createSpellingCorrector(
  domainWordCounts: ReadonlyMap<string, number>,
): (words: string[]) => string[] {
  const candidateCounts = new SearchableMap<number>();
  for (const [word, count] of ENGLISH_WORD_COUNTS) {
    if (count >= MIN_CANDIDATE_COUNT) candidateCounts.set(word, count);
  }
  for (const [word, count] of domainWordCounts) {
    candidateCounts.set(word, getEnglishWordCount(word) + count * DOMAIN_COUNT_FACTOR);
  }

  function isMisspelled(word: string): boolean {
    const isKnown = domainWordCounts.has(word) || getEnglishWordCount(word) >= MIN_VALID_WORD_COUNT;
    return !isKnown && word.length <= MAX_WORD_LENGTH && /^[a-z]+$/.test(word);
  }

  function splitJoinedWords(word: string): string[] | undefined {
    return range(2, word.length - 1)
      .map((index) => [word.slice(0, index), word.slice(index)])
      .find((parts) => parts.every((part) => (domainWordCounts.get(part) ?? 0) > 2));
  }

  function correctWord(word: string): string | string[] {
    const candidates = [...candidateCounts.fuzzyGet(word, 2)].map(([text, [count, distance]]) => ({
      text,
      count,
      editCount: countEdits(word, text, distance),
    }));
    const findMostFrequent = (editCount: number): string | undefined =>
      maxBy(
        candidates.filter((candidate) => candidate.editCount === editCount),
        'count',
      )?.text;
    return findMostFrequent(1) ?? splitJoinedWords(word) ?? findMostFrequent(2) ?? word;
  }

  return (words) => {
    const misspelledWords = [...new Set(words)].filter(isMisspelled).slice(0, MAX_CORRECTION_COUNT);
    const corrections = new Map(misspelledWords.map((word) => [word, correctWord(word)]));
    return words.flatMap((word) => corrections.get(word) ?? word);
  };
}
