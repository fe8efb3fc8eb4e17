import { data as ISO_CURRENCIES } from 'currency-codes';
import once from 'lodash/once';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { normalizeSearchText } from '../search/normalizeSearchText';

const FUND_CODES = ['BOV', 'CHE', 'CHW', 'CLF', 'COU', 'MXV', 'USN', 'UYI', 'UYW', 'VED'];
const ACCOUNTING_CODES = ['XBA', 'XBB', 'XBC', 'XBD', 'XDR', 'XSU', 'XTS', 'XUA', 'XXX'];
const METAL_CODES = ['XAG', 'XAU', 'XPD', 'XPT'];
const WITHDRAWN_CODES = ['ANG', 'BGN', 'CUC', 'SVC'];
const EXCLUDED_CODES = [...FUND_CODES, ...ACCOUNTING_CODES, ...METAL_CODES, ...WITHDRAWN_CODES];

const CURRENCIES = [
  ...ISO_CURRENCIES.filter(({ code }) => !EXCLUDED_CODES.includes(code)),
  // Replaced ANG after the ISO 4217 edition that currency-codes contains.
  { code: 'XCG', currency: 'Caribbean Guilder', countries: ['Curaçao', 'Sint Maarten'] },
];

const COMMON_CODES = ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'INR', 'JPY', 'MXN'];

/** Common search terms that neither the ISO 4217 name nor its country names contain. */
const SEARCH_ALIASES: Record<string, string> = {
  CNY: 'Chinese RMB',
  GBP: 'UK British England Scotland Wales',
  ILS: 'shekel',
  JPY: 'Japanese',
  KRW: 'South Korean',
  PLN: 'Polish',
  TRY: 'Turkey',
  USD: 'USA',
  VND: 'Vietnamese',
  ZAR: 'African',
};

const getSearchIndex = once(() =>
  CURRENCIES.map(({ code, currency, countries }) => {
    const text = [code, currency, ...countries, SEARCH_ALIASES[code]].join(' ');
    return { code, words: normalizeSearchText(text).split(' ') };
  }),
);

/** Returns `code` itself when the currency is not listed. */
export function getCurrencyName(code: string): string {
  return CURRENCIES.find((currency) => currency.code === code)?.currency.trim() ?? code;
}

export function getDefaultCurrencyCode(deviceCurrencyCode: string | null): string {
  return CURRENCIES.find(({ code }) => code === deviceCurrencyCode)?.code ?? 'USD';
}

/**
 * Returns the codes whose code, name or countries have a word, singular or plural, starting with
 * each term of `query`. A blank `query` returns `preferredCodes` followed by the common codes.
 */
export function searchCurrencyCodes(query: string, preferredCodes: string[]): string[] {
  const suggestedCodes = uniq([...preferredCodes, ...COMMON_CODES]);
  const normalizedQuery = normalizeSearchText(query);
  if (normalizedQuery === '') return suggestedCodes;

  const terms = normalizedQuery.split(' ');
  const matches = getSearchIndex().filter(({ words }) =>
    terms.every((term) => words.some((word) => `${word}s`.startsWith(term))),
  );
  return sortBy(
    matches.map(({ code }) => code),
    (code) => code.toLowerCase() !== normalizedQuery,
    (code) => (suggestedCodes.includes(code) ? suggestedCodes.indexOf(code) : Infinity),
  );
}
