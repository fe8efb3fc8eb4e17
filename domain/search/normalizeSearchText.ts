import deburr from 'lodash/deburr';
import { normalizeDigits } from '../text';

/**
 * Marks that writers omit: accents, Hebrew and Arabic vowel points, the tatweel and the nukta.
 * Indic and Thai vowel signs and Japanese voicing marks distinguish words, so they are kept.
 */
const OPTIONAL_MARKS =
  /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u064b-\u065f\u0670\u093c]|\u0640/g;
const INVISIBLE_CHARACTERS = /[\u00ad\u200c-\u200f\u2060\ufeff]|[\u20e3\ufe00-\ufe0f]/g;
const APOSTROPHES_AND_TRADEMARKS = /['’‘ʼʻ`´׳™®©]/g;
const KATAKANA = /[\u30a1-\u30f6]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;
const WORD_OR_EMOJI = /[\p{L}\p{M}\p{N}]+|\p{Extended_Pictographic}/gu;

/** Letter variants that Unicode does not decompose and `deburr` does not map. */
const BASE_LETTERS: Record<string, string> = {
  ς: 'σ',
  '\u0671': '\u0627', // alef wasla: alef
  '\u0629': '\u0647', // teh marbuta: heh
  '\u0649': '\u064a', // alef maksura: yeh
  '\u06cc': '\u064a', // Farsi yeh: yeh
  '\u06a9': '\u0643', // keheh: kaf
};
const LETTER_VARIANTS = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

function convertToHiragana(katakana: string): string {
  return String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET);
}

/** Returns the lowercase words of `text`, without accents or punctuation, joined by one space. */
export function normalizeSearchText(text: string): string {
  const foldedText = text
    .replace(APOSTROPHES_AND_TRADEMARKS, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(LETTER_VARIANTS, (letter) => BASE_LETTERS[letter] ?? letter)
    .replace(KATAKANA, convertToHiragana)
    .normalize('NFC');
  return deburr(normalizeDigits(foldedText)).match(WORD_OR_EMOJI)?.join(' ') ?? '';
}
