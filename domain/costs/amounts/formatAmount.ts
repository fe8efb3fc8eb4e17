import memoize from 'lodash/memoize';
import type { DecimalSeparator } from './parseAmount';

/** Constructing an `Intl.NumberFormat` is far slower than calling its `format`. */
const getFormatter = memoize(
  (currency: string, languageTag: string, fractionDigits?: number) =>
    new Intl.NumberFormat(languageTag, {
      style: 'currency',
      currency,
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    }),
  (...parameters) => parameters.join(),
);

const isZeroDecimalCurrency = memoize(
  (currency: string) => getFormatter(currency, 'en').resolvedOptions().maximumFractionDigits === 0,
);

/** Uses two decimals, except for a whole amount in a currency without a minor unit, such as JPY. */
export function formatAmount(cents: number, currency: string, languageTag: string): string {
  const fractionDigits = cents % 100 === 0 && isZeroDecimalCurrency(currency) ? 0 : 2;
  return getFormatter(currency, languageTag, fractionDigits).format(cents / 100);
}

/** Returns text for an input. It has no grouping: one backspace would turn "1,600" into 1.60. */
export function formatAmountInput(cents: number, decimalSeparator: DecimalSeparator): string {
  return (cents / 100).toFixed(cents % 100 === 0 ? 0 : 2).replace('.', decimalSeparator);
}

/** Removes the digits from a formatted amount, because Hermes on iOS lacks `formatToParts`. */
export function getCurrencySymbol(currency: string, languageTag: string): string {
  return getFormatter(currency, languageTag, 0)
    .format(0)
    .replace(/[\p{Nd}\p{Cf}]/gu, '')
    .trim();
}
