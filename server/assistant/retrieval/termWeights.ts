import clamp from 'lodash/clamp';
import { ENGLISH_WORD_COUNTS } from './englishWords';
import { stemWord } from './extractTerms';
import type { SearchDocument } from './searchDocument';

/** English counts at which rarity reaches its minimum ("tomorrow") and its maximum ("chess"). */
const COMMON_WORD_COUNT = 100_000;
const RARE_WORD_COUNT = 1000;
const MIN_RARITY = 0.4;

function sumByKey(pairs: (readonly [string, number])[]): Map<string, number> {
  const sums = new Map<string, number>();
  for (const [key, value] of pairs) sums.set(key, (sums.get(key) ?? 0) + value);
  return sums;
}

/**
 * Creates a function that returns how informative a term is, from 0 to 1: its inverse frequency in
 * `documents` times its rarity in English. A rare word that no document contains weighs 1.
 */
export function createTermWeightGetter(documents: SearchDocument[]): (term: string) => number {
  const documentCounts = sumByKey(documents.flatMap(({ termStrengths }) => [...termStrengths]));
  const englishCounts = sumByKey(
    [...ENGLISH_WORD_COUNTS].map(([word, count]) => [stemWord(word), count]),
  );

  return (term) => {
    const documentCount = documentCounts.get(term) ?? 0;
    const inverseFrequency = 1 - Math.log1p(documentCount) / Math.log1p(documents.length);
    const logRarity =
      Math.log(COMMON_WORD_COUNT / (englishCounts.get(term) ?? 1)) /
      Math.log(COMMON_WORD_COUNT / RARE_WORD_COUNT);
    return inverseFrequency * (MIN_RARITY + (1 - MIN_RARITY) * clamp(logRarity, 0, 1));
  };
}
