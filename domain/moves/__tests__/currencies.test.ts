import { getCurrencyName, searchCurrencyCodes } from '../currencies';

describe('searchCurrencyCodes', () => {
  it.each([
    ['usd', 'USD'],
    [' Euros ', 'EUR'],
    ['dollar', 'USD'],
    ['canadian dollars', 'CAD'],
    ['dollar new zealand', 'NZD'],
    ['germany', 'EUR'],
    ['UK', 'GBP'],
    ['british pound', 'GBP'],
    ['México', 'MXN'],
    ['złoty', 'PLN'],
    ['south korea', 'KRW'],
    ['Curacao', 'XCG'],
    ['mad', 'MAD'],
  ])('ranks the expected currency first for "%s"', (query, expected) => {
    expect(searchCurrencyCodes(query, [])[0]).toBe(expected);
  });

  it.each(['XAU', 'XXX', 'XTS', 'XDR', 'USN', 'CLF', 'CUC', 'platinum', 'bond markets'])(
    'excludes the non-spendable %s',
    (query) => {
      expect(searchCurrencyCodes(query, [])).toEqual([]);
    },
  );

  it.each(['XAF', 'XCD', 'XOF', 'XPF'])('includes the regional currency %s', (code) => {
    expect(searchCurrencyCodes(code, [])).toEqual([code]);
  });

  it('starts with preferredCodes, without duplicates, for a blank query', () => {
    expect(searchCurrencyCodes(' ', ['SEK', 'USD']).slice(0, 3)).toEqual(['SEK', 'USD', 'EUR']);
  });
});

describe('getCurrencyName', () => {
  it.each([
    ['USD', 'US Dollar'],
    ['BGN', 'BGN'],
  ])('maps %s to "%s"', (code, expected) => {
    expect(getCurrencyName(code)).toBe(expected);
  });
});
