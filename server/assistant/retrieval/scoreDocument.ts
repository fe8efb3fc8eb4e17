import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';
import type { SearchDocument } from './searchDocument';

/** Keeps a phrasing of one light term from counting as a full match. */
const PHRASING_WEIGHT_OFFSET = 0.2;

export interface DocumentScores {
  /** The share of the question's weight that the document covers. */
  questionCoverage: number;
  /** The share of the closest phrasing's weight that the question covers. */
  phrasingCoverage: number;
  confidence: number;
}

export function scoreDocument(
  { phrasings, termStrengths }: SearchDocument,
  questionTerms: string[],
  getTermWeight: (term: string) => number,
): DocumentScores {
  const getStrength = (term: string): number => termStrengths.get(term) ?? 0;
  const coveredWeight = sumBy(questionTerms, (term) => getTermWeight(term) * getStrength(term));
  const uncoveredWeights = questionTerms.map(
    (term) => getTermWeight(term) * (1 - getStrength(term)),
  );
  const phrasingCoverage = Math.max(
    ...phrasings.map((terms) => {
      const sharedTerms = terms.filter((term) => questionTerms.includes(term));
      return (
        sumBy(sharedTerms, getTermWeight) / (sumBy(terms, getTermWeight) + PHRASING_WEIGHT_OFFSET)
      );
    }),
  );
  // The Euclidean norm penalizes one heavy unknown term more than many light filler terms.
  const subjectCoverage = coveredWeight / (coveredWeight + Math.hypot(...uncoveredWeights));
  return {
    questionCoverage: coveredWeight / (coveredWeight + sum(uncoveredWeights)),
    phrasingCoverage,
    confidence: 0.7 * subjectCoverage + 0.3 * phrasingCoverage,
  };
}
