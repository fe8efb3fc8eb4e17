import type { MoveType } from '@boxturtle/domain';
import reject from 'lodash/reject';
import sumBy from 'lodash/sumBy';
import type { SearchDocument } from './searchDocument';
import type { TermWeights } from './termWeights';

/** Keeps a phrasing of one low-weight term from counting as fully covered. */
const PHRASING_WEIGHT_OFFSET = 0.2;
const VERBATIM_EXPONENT = 6;

export interface ParsedQuestion {
  /** Normalized and spell-corrected, including stop words and numbers. */
  words: string[];
  terms: string[];
  ngrams: Set<string>;
}

export interface MatchInput {
  question: ParsedQuestion;
  moveType: MoveType;
  document: SearchDocument;
  weights: TermWeights;
  /** True when the questions and keywords of one knowledge entry have every question term. */
  hasCompleteKnowledgeMatch: boolean;
}

export function getMatchedTerms({ question, document }: MatchInput): string[] {
  return question.terms.filter((term) => document.termStrengths.has(term));
}

function sumSharedWeight({ question, weights }: MatchInput, terms: string[]): number {
  const sharedTerms = terms.filter((term) => question.terms.includes(term));
  return sumBy(sharedTerms, weights.getTermWeight);
}

export function measureMatchedWeight(input: MatchInput): number {
  return sumBy(getMatchedTerms(input), input.weights.getTermWeight);
}

export function measureMatchedTermCount(input: MatchInput): number {
  return Math.log1p(getMatchedTerms(input).length);
}

export function measureAnswerWeight(input: MatchInput): number {
  return sumSharedWeight(input, [...input.document.answerTerms]);
}

/** The share of the question's subject weight that the document covers. */
export function measureQuestionCoverage({ question, document, weights }: MatchInput): number {
  const coveredWeight = sumBy(
    question.terms,
    (term) => weights.getSubjectWeight(term) * (document.termStrengths.get(term) ?? 0),
  );
  return coveredWeight / sumBy(question.terms, weights.getSubjectWeight);
}

/** The weight of the question's terms that neither the document nor any knowledge question has. */
export function measureUnknownWeight({ question, document, weights }: MatchInput): number {
  const missingTerms = question.terms.filter((term) => !document.termStrengths.has(term));
  return sumBy(reject(missingTerms, weights.isDomainTerm), weights.getTermWeight);
}

/** The weight of the most central term of the document that the question lacks. */
export function measureAbsentSubjectWeight({ question, document, weights }: MatchInput): number {
  const absentWeights = [...document.phrasingCounts]
    .filter(([term]) => !question.terms.includes(term))
    .map(([term, count]) => (weights.getTermWeight(term) * count) / document.phrasings.length);
  return Math.max(0, ...absentWeights);
}

/** The share of the closest phrasing's weight that the question covers. */
export function measurePhrasingCoverage(input: MatchInput): number {
  const coverages = input.document.phrasings.map(
    (terms) =>
      sumSharedWeight(input, terms) /
      (sumBy(terms, input.weights.getTermWeight) + PHRASING_WEIGHT_OFFSET),
  );
  return Math.max(...coverages);
}

/** The weighted Dice coefficient of the question and the first phrasing. */
export function measureTitleSimilarity(input: MatchInput): number {
  const titleTerms = input.document.phrasings[0] ?? [];
  const totalWeight = sumBy([...titleTerms, ...input.question.terms], input.weights.getTermWeight);
  return (2 * sumSharedWeight(input, titleTerms)) / totalWeight;
}

/** The cosine of the question and the sum of the document's phrasings. */
export function measureCentroidSimilarity({ question, document, weights }: MatchInput): number {
  const { getTermWeight } = weights;
  const centroid = [...document.phrasingCounts].map(([term, count]) => getTermWeight(term) * count);
  const dotProduct = sumBy(
    question.terms,
    (term) => getTermWeight(term) ** 2 * (document.phrasingCounts.get(term) ?? 0),
  );
  if (dotProduct === 0) return 0;
  return dotProduct / (Math.hypot(...centroid) * Math.hypot(...question.terms.map(getTermWeight)));
}

/** Leaves out the question's terms, which the other features measure. */
export function measureNgramWeight({ question, document, weights }: MatchInput): number {
  const sharedNgrams = [...question.ngrams].filter(
    (ngram) => document.ngrams.has(ngram) && !question.terms.includes(ngram),
  );
  return sumBy(sharedNgrams, weights.getNgramWeight);
}

/** Near 1 only when the question repeats a phrasing almost word for word. */
export function measureVerbatimSimilarity({ question, document }: MatchInput): number {
  const diceCoefficients = document.phrasingNgrams.map((ngrams) => {
    const sharedCount = ngrams.filter((ngram) => question.ngrams.has(ngram)).length;
    return (2 * sharedCount) / (ngrams.length + question.ngrams.size);
  });
  return Math.max(...diceCoefficients) ** VERBATIM_EXPONENT;
}
