import uniq from 'lodash/uniq';
import { normalizeSearchText } from './normalizeSearchText';

/** Bounds the size of the SQL expression that a pasted document would produce. */
const MAX_QUERY_LENGTH = 200;

/** Returns the distinct normalized words of `query`. A match contains each as a substring. */
export function parseSearchTerms(query: string): string[] {
  const normalizedQuery = normalizeSearchText(query.trim().slice(0, MAX_QUERY_LENGTH));
  return normalizedQuery === '' ? [] : uniq(normalizedQuery.split(' '));
}

/** Normalizes `text` and appends each punctuated word in joined form: "Wi-Fi" gives "wi fi wifi". */
export function buildIndexText(text: string): string {
  const joinedWords = text
    .split(/\s+/)
    .filter((word) => /[\p{P}\p{S}]/u.test(word))
    .map((word) => normalizeSearchText(word).split(' '))
    .filter((parts) => parts.length > 1)
    .map((parts) => parts.join(''));
  return [normalizeSearchText(text), ...joinedWords].join(' ');
}
