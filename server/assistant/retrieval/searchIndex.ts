import type { MoveType } from '@boxturtle/domain';
import countBy from 'lodash/countBy';
import orderBy from 'lodash/orderBy';
import MiniSearch from 'minisearch';
import type { SearchableEntry } from '../knowledge/searchableEntries';
import { extractTerms, splitWords } from './extractTerms';
import { scoreDocument } from './scoreDocument';
import { createSearchDocument } from './searchDocument';
import { createSpellingCorrector } from './spellingCorrector';
import { createTermWeightGetter } from './termWeights';

const CANDIDATE_COUNT = 40;

export interface ParsedQuestion {
  /** Normalized and spell-corrected, including stop words and numbers. */
  words: string[];
  terms: string[];
}

export interface EntryMatch {
  entry: SearchableEntry;
  score: number;
  confidence: number;
}

export interface SearchIndex {
  parseQuestion(text: string): ParsedQuestion;
  /** Returns the best match first. */
  findMatches(question: ParsedQuestion, moveType: MoveType): EntryMatch[];
}

function getMoveTypeFactor({ moveTypes }: SearchableEntry, moveType: MoveType): number {
  if (!moveTypes) return 1;
  return moveTypes.includes(moveType) ? 1.08 : 0.88;
}

export function createSearchIndex(entries: readonly SearchableEntry[]): SearchIndex {
  const documents = entries.map(createSearchDocument);
  const getTermWeight = createTermWeightGetter(documents);
  const domainWords = entries.flatMap(({ questions, keywords = '', answer }) =>
    splitWords([...questions, keywords, answer].join(' ')),
  );
  const correctSpelling = createSpellingCorrector(new Map(Object.entries(countBy(domainWords))));
  const miniSearch = new MiniSearch({ fields: ['phrasingTerms', 'allTerms'] });
  miniSearch.addAll(
    documents.map(({ phrasings, termStrengths }, index) => ({
      id: index,
      phrasingTerms: phrasings.flat().join(' '),
      allTerms: [...termStrengths.keys()].join(' '),
    })),
  );

  function parseQuestion(text: string): ParsedQuestion {
    const words = correctSpelling(splitWords(text));
    return { words, terms: extractTerms(words) };
  }

  function findMatches({ terms }: ParsedQuestion, moveType: MoveType): EntryMatch[] {
    const results = miniSearch.search(terms.join(' '), { boostTerm: getTermWeight });
    const matches = results.slice(0, CANDIDATE_COUNT).flatMap((result) => {
      const document = documents[result.id];
      if (!document) return [];
      const { questionCoverage, phrasingCoverage, confidence } = scoreDocument(
        document,
        terms,
        getTermWeight,
      );
      const score =
        (questionCoverage + 0.4 * phrasingCoverage) * getMoveTypeFactor(document.entry, moveType);
      return { entry: document.entry, score, confidence };
    });
    return orderBy(matches, 'score', 'desc');
  }

  return { parseQuestion, findMatches };
}
