import type { SearchableEntry } from '../knowledge/searchableEntries';
import { extractTerms, splitWords } from './extractTerms';

const ANSWER_TERM_STRENGTH = 0.3;
const KEYWORD_STRENGTH = 0.75;
/** A term's strength grows from this value to 1 with the share of phrasings that contain it. */
const MIN_PHRASING_STRENGTH = 0.5;

export interface SearchDocument {
  entry: SearchableEntry;
  /** The terms of each of `entry.questions`. */
  phrasings: string[][];
  /** How central each term is to the entry, from 0 to 1. */
  termStrengths: Map<string, number>;
}

export function extractTextTerms(text: string): string[] {
  return extractTerms(splitWords(text));
}

export function createSearchDocument(entry: SearchableEntry): SearchDocument {
  const phrasings = entry.questions.map(extractTextTerms);
  const termStrengths = new Map<string, number>();
  const raiseStrength = (term: string, strength: number): void => {
    termStrengths.set(term, Math.max(strength, termStrengths.get(term) ?? 0));
  };

  for (const term of extractTextTerms(entry.answer)) raiseStrength(term, ANSWER_TERM_STRENGTH);
  for (const term of extractTextTerms(entry.keywords ?? '')) raiseStrength(term, KEYWORD_STRENGTH);
  for (const term of new Set(phrasings.flat())) {
    const share = phrasings.filter((terms) => terms.includes(term)).length / phrasings.length;
    raiseStrength(term, MIN_PHRASING_STRENGTH + (1 - MIN_PHRASING_STRENGTH) * Math.sqrt(share));
  }
  return { entry, phrasings, termStrengths };
}
