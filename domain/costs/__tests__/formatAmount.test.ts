import fc from 'fast-check';
import { formatAmount, formatAmountInput, getCurrencySymbol, parseAmount } from '..';
import { centsArbitrary, PROPERTY_OPTIONS, separatorArbitrary } from './support/arbitraries';

const LOCALE_CURRENCIES = `
  en-US:USD en-GB:GBP en-IN:INR en-CA:CAD en-AU:AUD en-ZA:ZAR en-NG:NGN en-KE:KES de-DE:EUR
  de-AT:EUR de-CH:CHF fr-FR:EUR fr-CH:CHF fr-CA:CAD fr-SN:XOF es-ES:EUR es-MX:MXN es-CL:CLP
  es-PE:PEN es-PY:PYG es-PA:PAB es-GT:GTQ es-HN:HNL pt-BR:BRL pt-PT:EUR nl-NL:EUR sv-SE:SEK
  nb-NO:NOK da-DK:DKK is-IS:ISK pl-PL:PLN cs-CZ:CZK hu-HU:HUF ro-RO:RON ru-RU:RUB uk-UA:UAH
  tr-TR:TRY he-IL:ILS ar-EG:EGP ar-SA:SAR ar-KW:KWD ar-MA:MAD fa-IR:IRR ur-PK:PKR bn-BD:BDT
  mr-IN:INR ne-NP:NPR th-TH:THB vi-VN:VND id-ID:IDR ms-MY:MYR ja-JP:JPY ko-KR:KRW zh-CN:CNY
`
  .trim()
  .split(/\s+/)
  .map((pair) => pair.split(':'));

it.each([
  [165_984, 'USD', 'en-US', '$1,659.84'],
  [0, 'USD', 'en-US', '$0.00'],
  [165_984, 'EUR', 'de-DE', '1.659,84\u00A0€'],
  [12_345_600, 'INR', 'en-IN', '₹1,23,456.00'],
  [150_000, 'JPY', 'en-US', '¥1,500'],
  [150_050, 'JPY', 'en-US', '¥1,500.50'],
  [150, 'KWD', 'en-US', 'KWD\u00A01.50'],
  [99_999_999_999, 'USD', 'en-US', '$999,999,999.99'],
])('formats %i cents of %s in %s', (cents, currency, languageTag, expected) => {
  expect(formatAmount(cents, currency, languageTag)).toBe(expected);
});

it.each([
  [160_000, '.', '1600'],
  [160_050, '.', '1600.50'],
  [5, ',', '0,05'],
])('formats %i cents for an input with decimalSeparator "%s"', (cents, separator, expected) => {
  expect(formatAmountInput(cents, separator)).toBe(expected);
});

it.each([
  ['USD', 'en-US', '$'],
  ['EUR', 'de-DE', '€'],
  ['DKK', 'da-DK', 'kr.'],
  ['ILS', 'he-IL', '₪'],
])('returns the symbol of %s in %s', (currency, languageTag, expected) => {
  expect(getCurrencySymbol(currency, languageTag)).toBe(expected);
});

it.each(LOCALE_CURRENCIES)('parses a formatted amount back in %s', (languageTag, localCurrency) => {
  const separator = (0.5).toLocaleString(languageTag).includes(',') ? ',' : '.';
  const currencyArbitrary = fc.constantFrom(localCurrency, 'USD', 'EUR', 'GBP', 'JPY', 'CAD');

  const property = fc.property(centsArbitrary, currencyArbitrary, (cents, currency) => {
    expect(parseAmount(formatAmount(cents, currency, languageTag), separator)).toEqual({ cents });
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

it('parses input text back with either decimalSeparator', () => {
  const property = fc.property(
    centsArbitrary,
    separatorArbitrary,
    separatorArbitrary,
    (cents, formatSeparator, parseSeparator) => {
      const text = formatAmountInput(cents, formatSeparator);
      expect(parseAmount(text, parseSeparator)).toEqual({ cents });
    },
  );

  fc.assert(property, PROPERTY_OPTIONS);
});
