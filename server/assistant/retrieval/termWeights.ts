import clamp from 'lodash/clamp';
import { ENGLISH_WORD_COUNTS } from './englishWords';
import { stemWord } from './extractTerms';
import type { SearchDocument } from './searchDocument';

/** English counts at which rarity reaches its minimum ("time") and its maximum ("chess"). */
const COMMON_WORD_COUNT = 100_000;
const RARE_WORD_COUNT = 1000;
const MIN_RARITY = 0.4;
/** Words with a lower count are skipped at start-up; they cannot affect rarity much. */
const MIN_STEMMED_WORD_COUNT = 20;
/** Additive smoothing: a term that no entry uses has this subject probability. */
const PRIOR_SUBJECT_PROBABILITY = 0.6;
const PRIOR_USE_COUNT = 2;

/** Every weight is between 0 and 1. */
export interface TermWeights {
  /** Inverse document frequency times rarity in English. A rare, unknown word weighs 1. */
  getTermWeight(term: string): number;
  /** The term weight times the probability that the term is a subject ("piano"), not a detail. */
  getSubjectWeight(term: string): number;
  getNgramWeight(ngram: string): number;
  /** True when a knowledge entry has the term in its questions or keywords. */
  isDomainTerm(term: string): boolean;
}

type KeyedValue = readonly [key: string, value: number];

/** Returns a function that gives the sum of the values of a key, 0 for an absent key. */
function createSumGetter(pairs: KeyedValue[]): (key: string) => number {
  const sums = new Map<string, number>();
  for (const [key, value] of pairs) sums.set(key, (sums.get(key) ?? 0) + value);
  return (key) => sums.get(key) ?? 0;
}

function listTermUses({ phrasingCounts, keywordTerms }: SearchDocument): KeyedValue[] {
  return [...phrasingCounts, ...[...keywordTerms].map((term) => [term, 1] as const)];
}

/** An entry repeats its subject terms or lists them as keywords; it mentions a detail once. */
function listSubjectUses(document: SearchDocument): KeyedValue[] {
  return listTermUses(document).filter(
    ([term, count]) =>
      count > 1 || document.answerTerms.has(term) || document.keywordTerms.has(term),
  );
}

export function createTermWeights(documents: SearchDocument[]): TermWeights {
  const knowledgeDocuments = documents.filter(({ entry }) => entry.source === 'knowledge');
  const getUseCount = createSumGetter(knowledgeDocuments.flatMap(listTermUses));
  const getSubjectUseCount = createSumGetter(knowledgeDocuments.flatMap(listSubjectUses));
  const getTermFrequency = createSumGetter(
    documents.flatMap(({ termStrengths }) => [...termStrengths]),
  );
  const getNgramFrequency = createSumGetter(
    documents.flatMap(({ ngrams }) => [...ngrams].map((ngram) => [ngram, 1] as const)),
  );
  const getEnglishCount = createSumGetter(
    [...ENGLISH_WORD_COUNTS]
      .filter(([, count]) => count >= MIN_STEMMED_WORD_COUNT)
      .map(([word, count]) => [stemWord(word), count]),
  );

  function invertFrequency(documentFrequency: number): number {
    return 1 - Math.log1p(documentFrequency) / Math.log1p(documents.length);
  }

  function calculateTermWeight(term: string): number {
    const logRarity =
      Math.log(COMMON_WORD_COUNT / (getEnglishCount(term) + 1)) /
      Math.log(COMMON_WORD_COUNT / RARE_WORD_COUNT);
    const rarity = MIN_RARITY + (1 - MIN_RARITY) * clamp(logRarity, 0, 1);
    return invertFrequency(getTermFrequency(term)) * rarity;
  }

  const indexedTerms = new Set(documents.flatMap(({ termStrengths }) => [...termStrengths.keys()]));
  const indexedWeights = new Map(
    [...indexedTerms].map((term) => [term, calculateTermWeight(term)]),
  );

  function getTermWeight(term: string): number {
    return indexedWeights.get(term) ?? calculateTermWeight(term);
  }

  function getSubjectWeight(term: string): number {
    const subjectProbability =
      (getSubjectUseCount(term) + PRIOR_SUBJECT_PROBABILITY * PRIOR_USE_COUNT) /
      (getUseCount(term) + PRIOR_USE_COUNT);
    return getTermWeight(term) * subjectProbability;
  }

  return {
    getTermWeight,
    getSubjectWeight,
    getNgramWeight: (ngram) => invertFrequency(getNgramFrequency(ngram)),
    isDomainTerm: (term) => getUseCount(term) > 0,
  };
}
