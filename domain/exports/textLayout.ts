import memoize from 'lodash/memoize';
import sumBy from 'lodash/sumBy';
import toArray from 'lodash/toArray';
import type { Dimensions } from './paperSizes';

export interface FittedText {
  lines: string[];
  fontSize: number;
  lineHeight: number;
}

/** Upper bounds in em for bold Helvetica, Arial and Roboto. The first matching pattern applies. */
const CHARACTER_WIDTHS: [RegExp, number][] = [
  [/^[ ijlI.,'‘’|·]/, 0.3],
  [/^[frt:;!()[\]/-]/, 0.4],
  [/^[MWmw@%]/, 0.98],
  [/^[\dacekszvxy–]/, 0.58],
  [/^[a-z]/, 0.62],
  [/^[EFJLPSTVXYZ]/, 0.68],
  [/^[!-~]/, 0.78],
  [/^[\u00a0-\u04ff\u2010-\u2027\u3000-\ud7af]/, 1.05],
];
/** Emoji and all remaining scripts. */
const FALLBACK_CHARACTER_WIDTH = 1.4;

const LINE_HEIGHT_RATIO = 1.12;
const FONT_SIZE_STEP_RATIO = 0.96;
/** `fitText` shrinks a long word to this fraction of `maxFontSize` before it splits the word. */
const MIN_WORD_SCALE = 0.4;

const getCharacterWidth = memoize((character: string): number => {
  const decomposedCharacter = character.normalize('NFD');
  const entry = CHARACTER_WIDTHS.find(([pattern]) => pattern.test(decomposedCharacter));
  return entry?.[1] ?? FALLBACK_CHARACTER_WIDTH;
});

/** Returns an upper bound in em. Documents run no script, so they cannot measure their text. */
export function estimateTextWidth(text: string): number {
  // toArray keeps an emoji sequence, or a letter and its combining marks, in one element.
  return sumBy(toArray(text), getCharacterWidth);
}

function splitWords(text: string): string[] {
  return text.match(/\S+/g) ?? [];
}

/** Joins consecutive `parts` with `separator` while the result is at most `maxWidthEm` wide. */
function joinIntoLines(parts: string[], separator: string, maxWidthEm: number): string[] {
  const separatorWidth = estimateTextWidth(separator);
  const lines: string[][] = [];
  let lineWidth = Infinity;
  for (const part of parts) {
    const partWidth = estimateTextWidth(part);
    lineWidth += separatorWidth + partWidth;
    if (lineWidth > maxWidthEm) {
      lines.push([]);
      lineWidth = partWidth;
    }
    lines.at(-1)?.push(part);
  }
  return lines.map((lineParts) => lineParts.join(separator));
}

/** Keeps line breaks, omits blank lines, and splits only a word that is wider than `width`. */
export function wrapText(text: string, width: number, fontSize: number): string[] {
  const maxWidthEm = width / fontSize;
  return text.split('\n').flatMap((paragraph) => {
    const words = splitWords(paragraph).flatMap((word) =>
      estimateTextWidth(word) > maxWidthEm ? joinIntoLines(toArray(word), '', maxWidthEm) : word,
    );
    return joinIntoLines(words, ' ', maxWidthEm);
  });
}

/** Wraps `text` at the largest font size, up to `maxFontSize`, at which all of it fits `area`. */
export function fitText(text: string, area: Dimensions, maxFontSize: number): FittedText {
  const longestWordWidth = Math.max(0, ...splitWords(text).map(estimateTextWidth));
  for (let fontSize = maxFontSize; ; fontSize *= FONT_SIZE_STEP_RATIO) {
    const splitsWord = longestWordWidth * fontSize > area.width;
    if (splitsWord && fontSize > maxFontSize * MIN_WORD_SCALE) continue;
    const lines = wrapText(text, area.width, fontSize);
    const lineHeight = fontSize * LINE_HEIGHT_RATIO;
    if (lines.length * lineHeight <= area.height) return { lines, fontSize, lineHeight };
  }
}
