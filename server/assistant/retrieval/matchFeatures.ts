import type { MoveType } from '@boxturtle/domain';
import reject from 'lodash/reject';
import sumBy from 'lodash/sumBy';
import type { SearchDocument } from './searchDocument';
import type { TermWeights } from './termWeights';

/** Keeps a phrasing of one low-weight term from counting as fully covered. */
const PHRASING_WEIGHT_OFFSET = 0.2;

export interface ParsedQuestion {
  /** Normalized and spell-corrected, including stop words and numbers. */
  words: string[];
  terms: string[];
  ngrams: string[];
}

export interface MatchInput {
  question: ParsedQuestion;
  moveType: MoveType;
  document: SearchDocument;
  weights: TermWeights;
}

interface MatchFeature {
  measure(input: MatchInput): number | boolean;
  /** The change in the log-odds of a correct answer per unit of the feature. */
  coefficient: number;
}

function getMatchedTerms({ question, document }: MatchInput): string[] {
  return question.terms.filter((term) => document.termStrengths.has(term));
}

function sumSharedWeight({ question, weights }: MatchInput, terms: string[]): number {
  const sharedTerms = terms.filter((term) => question.terms.includes(term));
  return sumBy(sharedTerms, weights.getTermWeight);
}

function measureMatchedWeight(input: MatchInput): number {
  return sumBy(getMatchedTerms(input), input.weights.getTermWeight);
}

function measureMatchedTermCount(input: MatchInput): number {
  return Math.log1p(getMatchedTerms(input).length);
}

function measureAnswerWeight(input: MatchInput): number {
  return sumSharedWeight(input, [...input.document.answerTerms]);
}

/** The share of the question's subject weight that the document covers. */
function measureQuestionCoverage({ question, document, weights }: MatchInput): number {
  const coveredWeight = sumBy(
    question.terms,
    (term) => weights.getSubjectWeight(term) * (document.termStrengths.get(term) ?? 0),
  );
  return coveredWeight / sumBy(question.terms, weights.getSubjectWeight);
}

/** The Euclidean norm makes one missing subject outweigh many missing filler words. */
function measureMissingWeight({ question, document, weights }: MatchInput): number {
  const missingTerms = question.terms.filter((term) => !document.termStrengths.has(term));
  return Math.hypot(...missingTerms.map(weights.getSubjectWeight));
}

/** The share of the closest phrasing's weight that the question covers. */
function measurePhrasingCoverage(input: MatchInput): number {
  const coverages = input.document.phrasings.map(
    (terms) =>
      sumSharedWeight(input, terms) /
      (sumBy(terms, input.weights.getTermWeight) + PHRASING_WEIGHT_OFFSET),
  );
  return Math.max(...coverages);
}

/** The weighted Dice coefficient of the question and the first phrasing. */
function measureTitleSimilarity(input: MatchInput): number {
  const titleTerms = input.document.phrasings[0] ?? [];
  const totalWeight = sumBy([...titleTerms, ...input.question.terms], input.weights.getTermWeight);
  return (2 * sumSharedWeight(input, titleTerms)) / totalWeight;
}

/** The cosine of the question and the sum of the document's phrasings. */
function measureCentroidSimilarity({ question, document, weights }: MatchInput): number {
  const { getTermWeight } = weights;
  const centroid = [...document.phrasingCounts].map(([term, count]) => getTermWeight(term) * count);
  const dotProduct = sumBy(
    question.terms,
    (term) => getTermWeight(term) ** 2 * (document.phrasingCounts.get(term) ?? 0),
  );
  if (dotProduct === 0) return 0;
  return dotProduct / (Math.hypot(...centroid) * Math.hypot(...question.terms.map(getTermWeight)));
}

function measureNgramWeight({ question, document, weights }: MatchInput): number {
  const sharedNgrams = question.ngrams.filter((ngram) => document.ngrams.has(ngram));
  return sumBy(sharedNgrams, weights.getNgramWeight);
}

/** The question coverage of an entry that is specific to `input.moveType`; otherwise 0. */
function measureMoveTypeCoverage(input: MatchInput): number {
  const { source, moveTypes } = input.document.entry;
  const isSpecific = source === 'knowledge' && moveTypes?.includes(input.moveType);
  return isSpecific ? measureQuestionCoverage(input) : 0;
}

/** A longer question matches more terms by chance. */
function measureQuestionLength({ question }: MatchInput): number {
  return Math.log(question.words.length);
}

function isForOtherMoveTypes({ document: { entry }, moveType }: MatchInput): boolean {
  return entry.moveTypes?.includes(moveType) === false;
}

function isTemplate({ document }: MatchInput): boolean {
  return document.entry.source === 'template';
}

function measureOffTopicCoverage(input: MatchInput): number {
  return input.document.entry.source === 'offTopic' ? measurePhrasingCoverage(input) : 0;
}

/** The weight of the terms that match an off-topic subject and no knowledge question. */
function measureOffTopicWeight(input: MatchInput): number {
  if (input.document.entry.source !== 'offTopic') return 0;
  const { getTermWeight, isDomainTerm } = input.weights;
  return sumBy(reject(getMatchedTerms(input), isDomainTerm), getTermWeight);
}

const INTERCEPT = -6;

const MATCH_FEATURES: MatchFeature[] = [
  { measure: measureMatchedWeight, coefficient: 2.2 },
  { measure: measureMatchedTermCount, coefficient: 1.6 },
  { measure: measureAnswerWeight, coefficient: 0.5 },
  { measure: measureQuestionCoverage, coefficient: 3.1 },
  { measure: measureMissingWeight, coefficient: -1.4 },
  { measure: measurePhrasingCoverage, coefficient: 2.2 },
  { measure: measureTitleSimilarity, coefficient: 1.8 },
  { measure: measureCentroidSimilarity, coefficient: 1.4 },
  { measure: measureNgramWeight, coefficient: 1 },
  { measure: measureQuestionLength, coefficient: -0.9 },
  { measure: measureMoveTypeCoverage, coefficient: 6.5 },
  { measure: isForOtherMoveTypes, coefficient: -4.4 },
  { measure: isTemplate, coefficient: -2.8 },
  { measure: measureOffTopicCoverage, coefficient: 6.3 },
  { measure: measureOffTopicWeight, coefficient: 6.8 },
];

/** Returns the log-odds that the document answers the question, against no document doing so. */
export function scoreMatch(input: MatchInput): number {
  return (
    INTERCEPT +
    sumBy(MATCH_FEATURES, ({ measure, coefficient }) => Number(measure(input)) * coefficient)
  );
}
