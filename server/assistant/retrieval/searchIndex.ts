import type { MoveType } from '@boxturtle/domain';
import countBy from 'lodash/countBy';
import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';
import MiniSearch from 'minisearch';
import type { SearchableEntry } from '../knowledge/searchableEntries';
import { extractTerms, splitWords, SYNONYM_WORDS } from './extractTerms';
import { findMentionedMoveType } from './findMentionedMoveType';
import { scoreMatch } from './scoreMatch';
import { createSearchDocument, extractNgrams, type SearchDocument } from './searchDocument';
import { createSpellingCorrector } from './spellingCorrector';
import { createTermWeights } from './termWeights';
import type { ParsedQuestion } from './textFeatures';

const CANDIDATE_COUNT = 50;
/** The odds of the outcome that no entry answers the question. */
const NO_MATCH_ODDS = 1;

export interface EntryMatch {
  entry: SearchableEntry;
  /** From 0 to 1. It falls when the match is weak and when other entries match as well. */
  confidence: number;
}

export interface SearchIndex {
  parseQuestion(text: string): ParsedQuestion;
  /** Returns the best match first. */
  findMatches(question: ParsedQuestion, requestMoveType: MoveType): EntryMatch[];
}

function countDomainWords(entries: readonly SearchableEntry[]): Map<string, number> {
  const entryWords = entries.flatMap(({ questions, keywords = '', answer }) =>
    splitWords([...questions, keywords, answer].join(' ')),
  );
  return new Map(Object.entries(countBy([...entryWords, ...SYNONYM_WORDS])));
}

function isCompleteKnowledgeMatch(document: SearchDocument, terms: string[]): boolean {
  return (
    document.entry.source === 'knowledge' &&
    terms.every((term) => document.phrasingCounts.has(term) || document.keywordTerms.has(term))
  );
}

export function createSearchIndex(entries: readonly SearchableEntry[]): SearchIndex {
  const documents = entries.map(createSearchDocument);
  const weights = createTermWeights(documents);
  const correctSpelling = createSpellingCorrector(countDomainWords(entries));
  const miniSearch = new MiniSearch({ fields: ['questionTerms', 'allTerms'] });
  miniSearch.addAll(
    documents.map(({ phrasings, keywordTerms, termStrengths }, index) => ({
      id: index,
      questionTerms: [...phrasings.flat(), ...keywordTerms].join(' '),
      allTerms: [...termStrengths.keys()].join(' '),
    })),
  );

  function parseQuestion(text: string): ParsedQuestion {
    const words = correctSpelling(splitWords(text));
    const terms = extractTerms(words);
    return { words, terms, ngrams: new Set(extractNgrams(words)) };
  }

  function findMatches(question: ParsedQuestion, requestMoveType: MoveType): EntryMatch[] {
    const moveType = findMentionedMoveType(question.terms) ?? requestMoveType;
    const candidateDocuments = miniSearch
      .search(question.terms.join(' '), { boostTerm: weights.getTermWeight })
      .slice(0, CANDIDATE_COUNT)
      .flatMap(({ id }) => documents[id] ?? []);
    const hasCompleteKnowledgeMatch = candidateDocuments.some((document) =>
      isCompleteKnowledgeMatch(document, question.terms),
    );
    const candidates = candidateDocuments.map((document) => ({
      entry: document.entry,
      odds: Math.exp(
        scoreMatch({ question, moveType, document, weights, hasCompleteKnowledgeMatch }),
      ),
    }));
    const totalOdds = NO_MATCH_ODDS + sumBy(candidates, 'odds');
    const matches = candidates.map(({ entry, odds }) => ({ entry, confidence: odds / totalOdds }));
    return orderBy(matches, 'confidence', 'desc');
  }

  return { parseQuestion, findMatches };
}
