import { normalizeDigits } from '../../text';

/** Converts digits, spaces, apostrophes and dashes to ASCII, and removes invisible characters. */
export function normalizeAmountText(text: string): string {
  const normalizedText = text
    .replace(/\p{Cf}/gu, '')
    .replace(/[’‘ʼ´`′\u066C]/g, "'")
    // Superscripts and fractions are excluded: NFKC would turn "10²" into "102".
    .replace(/\P{No}+/gu, (segment) => segment.normalize('NFKC'))
    .replace(/[\p{Pd}\u2212]/gu, '-')
    .replace(/\u060C/g, ',');
  return normalizeDigits(normalizedText).trim();
}
