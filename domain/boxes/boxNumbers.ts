import max from 'lodash/max';
import { normalizeDigits } from '../text';

export const MAX_BOX_NUMBER = 99_999;

const BOX_NUMBER_PATTERN = /^(?:box ?)?(?:(?:#|no\.?|number) ?)?(\d+|\d{1,3}(?:,\d{3})+)\.?$/i;

/** Reads "7", "007", "#7", "Box 7" or "1,200"; undefined for other text. Does not check the range. */
export function parseBoxNumber(text: string): number | undefined {
  const normalizedText = normalizeDigits(text.normalize('NFKC')).trim().replace(/\s+/g, ' ');
  const digits = BOX_NUMBER_PATTERN.exec(normalizedText)?.[1];
  return digits === undefined ? undefined : Number(digits.replace(/,/g, ''));
}

/** Returns the highest of `usedNumbers` plus one; past `MAX_BOX_NUMBER`, the lowest unused number. */
export function suggestBoxNumber(usedNumbers: number[]): number {
  const nextNumber = (max(usedNumbers) ?? 0) + 1;
  if (nextNumber <= MAX_BOX_NUMBER) return nextNumber;
  const usedNumberSet = new Set(usedNumbers);
  let unusedNumber = 1;
  while (usedNumberSet.has(unusedNumber)) unusedNumber += 1;
  return unusedNumber;
}

export function formatDuplicateNumberMessage(boxNumber: number): string {
  return `Box ${boxNumber} already exists`;
}
