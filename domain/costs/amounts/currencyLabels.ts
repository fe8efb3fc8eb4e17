import { codes as listCurrencyCodes } from 'currency-codes';

function createWordSet(words: string): Set<string> {
  return new Set(words.trim().split(/\s+/));
}

const CURRENCY_CODES = listCurrencyCodes().map((code) => code.toLowerCase());

/** Local symbols and names, in lowercase and without periods. */
const CURRENCY_WORDS = createWordSet(`
  dollar dollars buck bucks euro euros pound pounds quid peso pesos franc francs franken rupee
  rupees yen yuan rmb won rand reais kroner kronor naira baht nis
  kr dkr ikr nkr skr fr sfr zł zl kč kc ft lei km din lekë tl r rs re rp rm tk dh dhs sr br
  s/ b/ gs bs bss q cg naf afl ksh tsh ush sh zig f cfa fcfa cfp cfpf fcfp soʻm đ
  р руб грн лв ден дин км сом тг 円 元 块 圓 원 บาท रु रू नेरू රු ብር ש"ח ש״ח
  ریال ريال درهم دينار جنيه دإ دب دج جم دع رإ دأ دك لل دل دم أم رع رق رس جس لس دت ري
`);

/** Symbols that mean something else after a number: "K500" is kyat, "500K" is a multiple. */
const PREFIX_ONLY_SYMBOLS = createWordSet('k l g m n p');

/** What distinguishes a shared sign, as in "US$", "A$" and "CN¥". */
const SIGN_QUALIFIERS = new Set([
  ...CURRENCY_CODES.map((code) => code.slice(0, 2)),
  ...createWordSet('a c e j s u ec nt rd si uk bds can mex'),
]);

const MULTIPLIER_WORDS = createWordSet(`
  k m b l g mm mn bn md th tn mil mio mln mrd tsd tys rb jt tr hundred thousand grand million
  billion lakh lakhs lac cr crore crores к тыс млн 百 千 万 萬 億 亿 万円 万元 천 만 억 만원 ألف
`);

const MINOR_UNIT_WORDS = createWordSet('¢ ₥ c p ct cts cent cents pence öre øre paise');

/** Splits `label` into lowercase words and currency signs: "US$" gives "us" and "$". */
function splitLabel(label: string): string[] {
  const text = label.toLowerCase().replace(/(\p{L}|\p{M}|\p{Sc}|\/)\./gu, '$1');
  return text.match(/\p{Sc}|[^\p{Sc}\s]+/gu) ?? [];
}

function findLabelError(label: string): string | undefined {
  const tokens = splitLabel(label);
  const hasSharedSign = /[$£¥]/.test(label);
  if (tokens.some((token) => MULTIPLIER_WORDS.has(token))) {
    return `Write out the full amount instead of “${label}”`;
  }
  const unqualifiedTokens = tokens.filter(
    (token) => !(hasSharedSign && SIGN_QUALIFIERS.has(token)),
  );
  if (unqualifiedTokens.some((token) => MINOR_UNIT_WORDS.has(token))) {
    return `Write small change as a decimal instead of “${label}”`;
  }
  const isCurrency = unqualifiedTokens.every(
    (token) => /\p{Sc}/u.test(token) || CURRENCY_WORDS.has(token) || CURRENCY_CODES.includes(token),
  );
  return isCurrency ? undefined : `Enter just the amount, without “${label}”`;
}

/** Returns an inline message unless the text on each side of a number is empty or a currency. */
export function findAffixError(prefix: string, suffix: string): string | undefined {
  const isPrefixSymbol = PREFIX_ONLY_SYMBOLS.has(splitLabel(prefix).join(''));
  return (isPrefixSymbol ? undefined : findLabelError(prefix)) ?? findLabelError(suffix);
}
