import memoize from 'lodash/memoize';
import { normalizeSearchText } from './normalizeSearchText';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** A base character with its combining marks, including half-width Japanese voicing marks. */
const CHARACTER = /[^][\p{M}\uff9e\uff9f]*/gu;
const MAX_UNTRUNCATED_LENGTH = 80;
const EXCERPT_LENGTH = 52;
const LEADING_CONTEXT_LENGTH = 20;
const ELLIPSIS: TextSegment = { text: '…', isMatch: false };

const normalizeCharacter = memoize((character: string) =>
  character === ' ' ? ' ' : normalizeSearchText(character),
);

/** Returns the indexes in `characters` of one occurrence per term, at a word start if possible. */
function findMatchIndexes(characters: string[], terms: string[]): Set<number> {
  const normalizedCharacters = characters.map((character) => normalizeCharacter(character));
  const normalizedText = normalizedCharacters.join('');
  const sourceIndexes = normalizedCharacters.flatMap(({ length }, index) =>
    Array<number>(length).fill(index),
  );
  const matchIndexes = new Set<number>();
  for (const term of terms) {
    const wordStartOffset = ` ${normalizedText}`.indexOf(` ${term}`);
    const offset = wordStartOffset >= 0 ? wordStartOffset : normalizedText.indexOf(term);
    const firstIndex = sourceIndexes[offset];
    const lastIndex = sourceIndexes[offset + term.length - 1];
    if (firstIndex === undefined || lastIndex === undefined) continue;
    for (let index = firstIndex; index <= lastIndex; index += 1) matchIndexes.add(index);
  }
  return matchIndexes;
}

function createExcerpt(characters: TextSegment[]): TextSegment[] {
  if (characters.length <= MAX_UNTRUNCATED_LENGTH) return characters;
  const matchIndex = characters.findIndex(({ isMatch }) => isMatch);
  let startIndex = Math.max(matchIndex - LEADING_CONTEXT_LENGTH, 0);
  while (startIndex > 0 && startIndex < matchIndex && characters[startIndex - 1]?.text !== ' ') {
    startIndex += 1;
  }
  const endIndex = startIndex + EXCERPT_LENGTH;
  return [
    ...(startIndex > 0 ? [ELLIPSIS] : []),
    ...characters.slice(startIndex, endIndex),
    ...(endIndex < characters.length ? [ELLIPSIS] : []),
  ];
}

function mergeAdjacentSegments(segments: TextSegment[]): TextSegment[] {
  const mergedSegments: TextSegment[] = [];
  for (const segment of segments) {
    const previous = mergedSegments.at(-1);
    if (previous?.isMatch === segment.isMatch) previous.text += segment.text;
    else mergedSegments.push({ ...segment });
  }
  return mergedSegments;
}

/**
 * Splits `text` at the occurrences of the normalized `terms`, as one line. Text longer than
 * `MAX_UNTRUNCATED_LENGTH` is truncated around its first match.
 */
export function highlightMatches(text: string, terms: string[]): TextSegment[] {
  const characters = text.normalize().replace(/\s+/g, ' ').match(CHARACTER) ?? [];
  const matchIndexes = findMatchIndexes(characters, terms);
  const segments = characters.map((character, index) => ({
    text: character,
    isMatch: matchIndexes.has(index),
  }));
  return mergeAdjacentSegments(createExcerpt(segments));
}
