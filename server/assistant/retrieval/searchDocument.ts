import countBy from 'lodash/countBy';
import type { SearchableEntry } from '../knowledge/searchableEntries';
import { extractTerms, splitWords, stemWord } from './extractTerms';

const ANSWER_TERM_STRENGTH = 0.3;
const KEYWORD_STRENGTH = 0.75;
/** A term's strength grows from this value to 1 with the share of phrasings that contain it. */
const MIN_PHRASING_STRENGTH = 0.5;

export interface SearchDocument {
  entry: SearchableEntry;
  /** The terms of each of `entry.questions`. */
  phrasings: string[][];
  /** For each term, the number of `phrasings` that contain it. */
  phrasingCounts: Map<string, number>;
  keywordTerms: Set<string>;
  answerTerms: Set<string>;
  /** How central each term is to the entry, from 0 to 1. */
  termStrengths: Map<string, number>;
  /** The n-grams of each of `entry.questions`. */
  phrasingNgrams: string[][];
  ngrams: Set<string>;
}

function extractTextTerms(text: string): string[] {
  return extractTerms(splitWords(text));
}

/** Returns the stems and stem pairs of `words`. Stop words stay: they carry the question's form. */
export function extractNgrams(words: string[]): string[] {
  const stems = words.map(stemWord);
  const bigrams = stems.map((stem, index) => `${stems[index - 1] ?? '^'} ${stem}`);
  return [...new Set([...stems, ...bigrams])];
}

export function createSearchDocument(entry: SearchableEntry): SearchDocument {
  const phrasingWords = entry.questions.map(splitWords);
  const phrasings = phrasingWords.map(extractTerms);
  const phrasingNgrams = phrasingWords.map(extractNgrams);
  const phrasingCounts = new Map(Object.entries(countBy(phrasings.flat())));
  const keywordTerms = new Set(extractTextTerms(entry.keywords ?? ''));
  const answerTerms = new Set(extractTextTerms(entry.answer));

  function getStrength(term: string): number {
    const share = (phrasingCounts.get(term) ?? 0) / phrasings.length;
    return Math.max(
      share > 0 ? MIN_PHRASING_STRENGTH + (1 - MIN_PHRASING_STRENGTH) * Math.sqrt(share) : 0,
      keywordTerms.has(term) ? KEYWORD_STRENGTH : ANSWER_TERM_STRENGTH,
    );
  }

  const allTerms = [...phrasingCounts.keys(), ...keywordTerms, ...answerTerms];
  return {
    entry,
    phrasings,
    phrasingCounts,
    keywordTerms,
    answerTerms,
    termStrengths: new Map(allTerms.map((term) => [term, getStrength(term)])),
    phrasingNgrams,
    ngrams: new Set(phrasingNgrams.flat()),
  };
}
