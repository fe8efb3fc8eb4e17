import { string, type StringSchema } from 'yup';

export const MAX_NOTES_LENGTH = 1000;

/** Counts code points after NFC normalization, so that an emoji or an accented letter is one. */
export function countCharacters(text: string): number {
  return [...text.normalize()].length;
}

/** Returns the inline message for `text` longer than `maxLength`, or undefined when it fits. */
export function getLengthError(text: string, maxLength: number): string | undefined {
  const excessCount = countCharacters(text) - maxLength;
  if (excessCount <= 0) return undefined;
  return `Keep it to ${maxLength.toLocaleString('en-US')} characters (${excessCount} too many)`;
}

/** A trimmed string that may be empty; add `.required(message)` to reject an empty one. */
export function createTextSchema(maxLength: number): StringSchema<string> {
  return string()
    .trim()
    .defined()
    .test('maxLength', (text: string | undefined, context) => {
      const message = getLengthError(text ?? '', maxLength);
      return message === undefined || context.createError({ message });
    });
}
