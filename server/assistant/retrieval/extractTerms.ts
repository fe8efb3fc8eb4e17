import { normalizeSearchText } from '@boxturtle/domain';
import { stemmer } from 'stemmer';
import abbreviations from './lexicon/abbreviations.json';
import stopWords from './lexicon/stopWords.json';
import synonyms from './lexicon/synonyms.json';
import unstemmedWords from './lexicon/unstemmedWords.json';

const MAX_PHRASE_WORD_COUNT = 5;
const NUMBER_PATTERN = /^(\d+|one|two|three|four|five|six|seven|eight|nine|ten)$/;
/** Every number has this stem, so the synonym "0 bed" matches "2 bed" and "three bed". */
const NUMBER_STEM = '0';

const EXPANSIONS = new Map(
  Object.entries(abbreviations).flatMap(([expansion, shortForms]) =>
    shortForms.split(' ').map((shortForm) => [shortForm, expansion.split(' ')] as const),
  ),
);
const STOP_WORDS = new Set(stopWords.flatMap((line) => line.split(' ')));
/** Words whose stem has another meaning, such as "boxing", and the numbers of forms and rules. */
const UNSTEMMED_WORDS = new Set(unstemmedWords.flatMap((line) => line.split(' ')));

/** Maps each stemmed phrase to the terms that replace it; none for the empty key. */
const CANONICAL_TERMS = new Map(
  Object.entries(synonyms).flatMap(([canonicalPhrase, phrases]) =>
    phrases
      .split(', ')
      .map((phrase) => [stemPhrase(phrase).join(' '), stemPhrase(canonicalPhrase)] as const),
  ),
);

export const SYNONYM_WORDS = Object.values(synonyms).flatMap(splitWords);

export function stemWord(word: string): string {
  if (UNSTEMMED_WORDS.has(word)) return word;
  return NUMBER_PATTERN.test(word) ? NUMBER_STEM : stemmer(word);
}

function stemPhrase(phrase: string): string[] {
  return phrase.split(' ').filter(Boolean).map(stemWord);
}

/** Returns the normalized words and numbers of `text`, with abbreviations and slang expanded. */
export function splitWords(text: string): string[] {
  const words = normalizeSearchText(text.replace(/\$+/g, ' dollars ')).match(/\d+|[^\d ]+/g) ?? [];
  return words.flatMap((word) => EXPANSIONS.get(word) ?? word);
}

/** Returns the longest synonym phrase at the start of `stems`. */
function matchPhrase(stems: string[]): { terms: string[]; wordCount: number } | undefined {
  for (let wordCount = stems.length; wordCount > 0; wordCount -= 1) {
    const terms = CANONICAL_TERMS.get(stems.slice(0, wordCount).join(' '));
    if (terms) return { terms, wordCount };
  }
  return undefined;
}

function isContentWord(word: string): boolean {
  return word.length > 1 && !STOP_WORDS.has(word) && stemWord(word) !== NUMBER_STEM;
}

/**
 * Returns the distinct index terms of `words`: stemmed, canonical and without stop words. Text that
 * has only stop words, such as "what should I do", keeps them.
 */
export function extractTerms(words: string[]): string[] {
  const stems = words.map(stemWord);
  const terms: string[] = [];
  let phraseEndIndex = 0;
  for (const [index, word] of words.entries()) {
    if (index < phraseEndIndex) continue;
    const phrase = matchPhrase(stems.slice(index, index + MAX_PHRASE_WORD_COUNT));
    if (phrase) {
      terms.push(...phrase.terms);
      phraseEndIndex = index + phrase.wordCount;
    } else if (isContentWord(word)) {
      terms.push(stemWord(word));
    }
  }
  return [...new Set(terms.length > 0 ? terms : stems)];
}
