import { findAffixError } from './currencyLabels';
import { normalizeAmountText } from './normalizeAmountText';

export type DecimalSeparator = '.' | ',';

/** `error` is an inline message for the user. */
export type ParsedAmount = { cents: number } | { error: string };

export const MAX_AMOUNT_CENTS = 99_999_999_999;

const MAX_TEXT_LENGTH = 48;

const ERRORS = {
  noDigits: 'Enter the amount in digits',
  tooLong: 'That’s too long for an amount',
  negative: 'An amount can’t be negative',
  range: 'Enter one amount, not a range',
  multipleNumbers: 'Enter just one number',
  ambiguousPeriod: 'Remove the period, or put a 0 before it',
  grouping: 'Check where the commas and periods are',
  thirdDecimal: 'Use at most two decimals',
  tooLarge: 'Keep it under 1 billion',
};

/** Captures the prefix, the span from the first digit to the last, and the suffix. */
const AMOUNT_PARTS = /^(\D*?)([.,\u066B]?\d(?:[^]*\d)?)(\D*)$/;
/** The period of "Rs.50" ends an abbreviation; that of "$.50" starts a fraction. */
const ABBREVIATION_PERIOD = /([\p{L}\p{M}/])\.(?=\d)/u;
/** "USD.50" can mean either. */
const AMBIGUOUS_PERIOD = /^[A-Z]{3}\.\d\d?$/;
/** States that there is no fraction: "1.200,-", "80.--", "500:-", "500/-", "500/=". */
const WHOLE_AMOUNT_MARKER = /^ ?[.,:/][-=]{1,2}/;

const THOUSANDS_GROUPING = /^[1-9]\d{0,2}([., '])\d{3}(\1\d{3})*$/;
const INDIAN_GROUPING = /^[1-9]\d?(,\d{2})+,\d{3}$/;
/** Captures the integer part, the last decimal mark (U+066B is the Arabic one) and the fraction. */
const DECIMAL_PARTS = /^(.*)([.,\u066B])(\d+)$/;

function isInteger(text: string): boolean {
  return /^\d*$/.test(text) || THOUSANDS_GROUPING.test(text) || INDIAN_GROUPING.test(text);
}

/** Concatenates digits, so that no floating-point rounding occurs. */
function convertToCents(integerPart: string, fraction: string): ParsedAmount {
  if (fraction.length > 2) return { error: ERRORS.thirdDecimal };
  const cents = Number(integerPart.replace(/\D/g, '') + fraction.padEnd(2, '0'));
  return cents > MAX_AMOUNT_CENTS ? { error: ERRORS.tooLarge } : { cents };
}

function getSyntaxError(numberText: string): string {
  if (/^[\d., ']+(-|~|to)[^\d-]*[\d., ']+$/i.test(numberText)) return ERRORS.range;
  return /[^\d.,'\u066B]/.test(numberText) ? ERRORS.multipleNumbers : ERRORS.grouping;
}

/** `decimalSeparator` decides only when `numberText`, like "1,200", has both readings. */
function parseNumber(numberText: string, decimalSeparator: DecimalSeparator | null): ParsedAmount {
  const [, integerPart = '', mark, fraction = ''] = DECIMAL_PARTS.exec(numberText) ?? [];
  const isDecimal = mark !== undefined && isInteger(integerPart) && !integerPart.includes(mark);

  if (isDecimal && mark === decimalSeparator) return convertToCents(integerPart, fraction);
  if (isInteger(numberText)) return convertToCents(numberText, '');
  return isDecimal ? convertToCents(integerPart, fraction) : { error: getSyntaxError(numberText) };
}

/** Parses an amount as typed or pasted in any region. `decimalSeparator` is the device's. */
export function parseAmount(text: string, decimalSeparator: DecimalSeparator): ParsedAmount {
  const normalizedText = normalizeAmountText(text);
  if (normalizedText.length > MAX_TEXT_LENGTH) return { error: ERRORS.tooLong };
  if (AMBIGUOUS_PERIOD.test(normalizedText)) return { error: ERRORS.ambiguousPeriod };

  const [, prefix = '', numberText, remainder = ''] =
    AMOUNT_PARTS.exec(normalizedText.replace(ABBREVIATION_PERIOD, '$1. ')) ?? [];
  if (numberText === undefined) return { error: ERRORS.noDigits };

  const isWholeAmount = WHOLE_AMOUNT_MARKER.test(remainder);
  const suffix = remainder.replace(isWholeAmount ? WHOLE_AMOUNT_MARKER : /^[.,\u066B]/, '');
  const isParenthesized = prefix.includes('(') && suffix.includes(')');
  if (isParenthesized || `${prefix}${suffix}`.includes('-')) return { error: ERRORS.negative };

  const error = findAffixError(prefix.trim(), suffix.trim());
  return error ? { error } : parseNumber(numberText, isWholeAmount ? null : decimalSeparator);
}

/** Returns undefined when `text` is blank or invalid. */
export function parseOptionalAmount(
  text: string,
  decimalSeparator: DecimalSeparator,
): number | undefined {
  const result = parseAmount(text, decimalSeparator);
  return 'cents' in result ? result.cents : undefined;
}

export function isBlankAmount(text: string): boolean {
  return normalizeAmountText(text) === '';
}
