import deburr from 'lodash/deburr';

/** Returns the lowercase words of `text`, without accents or punctuation, joined by one space. */
export function normalizeSearchText(text: string): string {
  return deburr(text.normalize('NFKD').toLowerCase())
    .replace(/ς/g, 'σ')
    .replace(/['’‘ʼ`]/g, '')
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim();
}
