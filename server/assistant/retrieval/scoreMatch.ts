import reject from 'lodash/reject';
import sumBy from 'lodash/sumBy';
import {
  getMatchedTerms,
  measureAbsentSubjectWeight,
  measureAnswerWeight,
  measureCentroidSimilarity,
  measureMatchedTermCount,
  measureMatchedWeight,
  measureNgramWeight,
  measurePhrasingCoverage,
  measureQuestionCoverage,
  measureTitleSimilarity,
  measureUnknownWeight,
  measureVerbatimSimilarity,
  type MatchInput,
} from './textFeatures';

interface MatchFeature {
  measure(input: MatchInput): number | boolean;
  /** The change in the log-odds of a correct answer per unit of the feature. */
  coefficient: number;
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

function isTypicalOfMoveType({ document, moveType }: MatchInput): boolean {
  return document.entry.typicalMoveType === moveType;
}

function isForOtherMoveTypes({ document: { entry }, moveType }: MatchInput): boolean {
  return entry.moveTypes?.includes(moveType) === false;
}

function isTemplate({ document }: MatchInput): boolean {
  return document.entry.source === 'template';
}

function isOffTopic({ document }: MatchInput): boolean {
  return document.entry.source === 'offTopic';
}

function isUncontestedOffTopic(input: MatchInput): boolean {
  return isOffTopic(input) && !input.hasCompleteKnowledgeMatch;
}

/** The weight of the terms that match an off-topic subject and no knowledge question. */
function measureOffTopicWeight(input: MatchInput): number {
  if (!isOffTopic(input)) return 0;
  const { getTermWeight, isDomainTerm } = input.weights;
  return sumBy(reject(getMatchedTerms(input), isDomainTerm), getTermWeight);
}

const INTERCEPT = -5.5;

const MATCH_FEATURES: MatchFeature[] = [
  { measure: measureMatchedWeight, coefficient: 2.4 },
  { measure: measureMatchedTermCount, coefficient: 1.5 },
  { measure: measureAnswerWeight, coefficient: 0.7 },
  { measure: measureQuestionCoverage, coefficient: 3.6 },
  { measure: measureUnknownWeight, coefficient: -1.4 },
  { measure: measureAbsentSubjectWeight, coefficient: -1.7 },
  { measure: measurePhrasingCoverage, coefficient: 3 },
  { measure: measureTitleSimilarity, coefficient: 1.4 },
  { measure: measureCentroidSimilarity, coefficient: 2 },
  { measure: measureNgramWeight, coefficient: 0.9 },
  { measure: measureVerbatimSimilarity, coefficient: 6 },
  { measure: measureQuestionLength, coefficient: -1.4 },
  { measure: measureMoveTypeCoverage, coefficient: 7.8 },
  { measure: isTypicalOfMoveType, coefficient: 1.5 },
  { measure: isForOtherMoveTypes, coefficient: -4.7 },
  { measure: isTemplate, coefficient: -2.6 },
  { measure: isUncontestedOffTopic, coefficient: 3.4 },
  { measure: measureOffTopicWeight, coefficient: 1.9 },
];

/** Returns the log-odds that the document answers the question, against no document doing so. */
export function scoreMatch(input: MatchInput): number {
  return (
    INTERCEPT +
    sumBy(MATCH_FEATURES, ({ measure, coefficient }) => Number(measure(input)) * coefficient)
  );
}
