import clamp from 'lodash/clamp';

const NUMBER_WORDS = 'zero one two three four five six seven eight nine ten eleven twelve'.split(
  ' ',
);
const NUMBER_WORD_PATTERN = new RegExp(`\\b(${NUMBER_WORDS.join('|')})\\b`, 'g');
const NUMBER = String.raw`(?<![\d.])(\d{1,6}(?:\.\d+)?)(?!\d)`;
const SQUARE_FEET_PER_BEDROOM = 550;
const FULL_DAY_HOUR_COUNT = 8;
/** A smaller amount in a question about tipping is probably an hourly rate. */
const MIN_BILL_AMOUNT = 200;

/** A property is undefined when the question does not state it. */
export interface Quantities {
  /** 0 for a studio. */
  bedroomCount?: number;
  squareFeet?: number;
  moverCount?: number;
  hourCount?: number;
  billAmount?: number;
}

function normalizeNumbers(text: string): string {
  return text
    .toLowerCase()
    .replace(NUMBER_WORD_PATTERN, (word) => String(NUMBER_WORDS.indexOf(word)))
    .replace(/(\d) and a half/g, '$1.5')
    .replace(/(\d),(?=\d{3})/g, '$1')
    .replace(/\b(\d+(?:\.\d+)?)k\b/g, (_match, digits: string) =>
      String(Math.round(Number(digits) * 1000)),
    );
}

function findCount(text: string, unitPattern: string): number | undefined {
  const digits = new RegExp(`${NUMBER}[ -]*(?:${unitPattern})`).exec(text)?.[1];
  return Number(digits) > 0 ? Number(digits) : undefined;
}

function findBedroomCount(text: string, squareFeet: number | undefined): number | undefined {
  const bedroomCount = findCount(text, String.raw`bed|bd|br\b|bhk|b\d`);
  if (bedroomCount !== undefined) return Math.ceil(bedroomCount);
  if (/\bstudio\b/.test(text)) return 0;
  return squareFeet && clamp(Math.round(squareFeet / SQUARE_FEET_PER_BEDROOM), 1, 5);
}

function findHourCount(text: string): number | undefined {
  const hourCount = findCount(text, String.raw`hour|hrs?\b|h\b`);
  if (hourCount !== undefined) return hourCount;
  if (/\bhalf[ -](a )?day\b/.test(text)) return FULL_DAY_HOUR_COUNT / 2;
  return /\b(all|full|whole|entire)[ -]day\b/.test(text) ? FULL_DAY_HOUR_COUNT : undefined;
}

/** Requires a word such as "bill" beside the amount, which could otherwise be a proposed tip. */
function findBillAmount(text: string): number | undefined {
  const labeledPattern = String.raw`(?:bill|total|cost|quote|charg|paid|paying|move (?:is|was))\D{0,15}${NUMBER}(?![ -]*(?:mi|km|lb|sq))`;
  const amount =
    findCount(text, String.raw`(?:dollar |\$ ?)?(?:bill|move\b|moving|job|total)`) ??
    Number(new RegExp(labeledPattern).exec(text)?.[1] ?? /\bon (?:a )?\$(\d+)/.exec(text)?.[1]);
  return amount >= MIN_BILL_AMOUNT ? amount : undefined;
}

export function parseQuantities(question: string): Quantities {
  const text = normalizeNumbers(question);
  const squareFeet = findCount(text, String.raw`sq|sf\b`);
  return {
    bedroomCount: findBedroomCount(text, squareFeet),
    squareFeet,
    moverCount: findCount(
      text.replace(/(?:crew|team) of (\d+)/, '$1 movers'),
      String.raw`mover|guy|m[ae]n\b|people|ppl|person|worker|helper|packer|dude|crew|of them`,
    ),
    hourCount: findHourCount(text),
    billAmount: findBillAmount(text),
  };
}
