import { boolean, object, string, type ObjectSchema } from 'yup';
import type { CalendarDate } from '../dates';
import { createTextSchema } from '../text';
import { createOptionalAmountSchema } from './amounts/amountSchema';
import { formatAmountInput } from './amounts/formatAmount';
import {
  isBlankAmount,
  MAX_AMOUNT_CENTS,
  parseOptionalAmount,
  type DecimalSeparator,
} from './amounts/parseAmount';
import {
  COST_CATEGORIES,
  hasAmount,
  normalizeRefund,
  type CostAmounts,
  type CostFields,
  type CostSuggestion,
} from './cost';

const MAX_COST_TITLE_LENGTH = 80;

/** The amounts are the text of their inputs. */
export interface CostFormValues extends CostSuggestion {
  estimated: string;
  paid: string;
  refunded: boolean;
  withheld: string;
  date: CalendarDate;
}

export function validateWithheld(withheldCents: number, paidCents: number): string | undefined {
  return withheldCents > paidCents ? 'That’s more than you paid' : undefined;
}

export function validatePayment(paymentCents: number, paidCents: number): string | undefined {
  if (paymentCents === 0) return 'Enter more than 0';
  const isTotalTooLarge = paidCents + paymentCents > MAX_AMOUNT_CENTS;
  return isTotalTooLarge ? 'Keep the total paid under 1 billion' : undefined;
}

export function createCostFormSchema(separator: DecimalSeparator): ObjectSchema<CostFormValues> {
  return object({
    title: createTextSchema(MAX_COST_TITLE_LENGTH).required('Give the cost a title'),
    category: string().oneOf(COST_CATEGORIES).required(),
    estimated: createOptionalAmountSchema(separator).test(
      'oneAmount',
      'Enter an estimate or what you paid',
      (estimated, { parent }) => !isBlankAmount(estimated) || !isBlankAmount(parent.paid),
    ),
    paid: createOptionalAmountSchema(separator),
    refundable: boolean().required(),
    refunded: boolean().required(),
    withheld: string()
      .defined()
      .when(['refunded', 'paid'], ([refunded, paid], schema) => {
        if (!refunded) return schema;
        const paidCents = parseOptionalAmount(paid, separator) ?? 0;
        return createOptionalAmountSchema(separator, (cents) => validateWithheld(cents, paidCents));
      }),
    date: string().required(),
  });
}

export function createCostFormValues(
  date: CalendarDate,
  suggestion: CostSuggestion = { title: '', category: 'other', refundable: false },
): CostFormValues {
  const { title, category, refundable } = suggestion;
  const blankAmounts = { estimated: '', paid: '', withheld: '' };
  return { title, category, refundable, refunded: false, date, ...blankAmounts };
}

/** The inverse of `parseCostForm`. An amount of 0 is blank only where blank parses back to 0. */
export function formatCostForm(cost: CostFields, separator: DecimalSeparator): CostFormValues {
  const { estimatedCents, paidCents, withheldCents } = cost;
  return {
    ...createCostFormValues(cost.date, cost),
    estimated: hasAmount(cost) ? formatAmountInput(estimatedCents, separator) : '',
    paid: hasAmount(cost) && paidCents === 0 ? '' : formatAmountInput(paidCents, separator),
    refunded: cost.refunded,
    withheld: withheldCents === 0 ? '' : formatAmountInput(withheldCents, separator),
  };
}

/** A blank `paid` is 0 and a blank `estimated` equals `paid`. Undefined when either is invalid. */
export function parseCostAmounts(
  { estimated, paid }: Pick<CostFormValues, 'estimated' | 'paid'>,
  separator: DecimalSeparator,
): CostAmounts | undefined {
  const paidCents = isBlankAmount(paid) ? 0 : parseOptionalAmount(paid, separator);
  const estimatedCents = isBlankAmount(estimated)
    ? paidCents
    : parseOptionalAmount(estimated, separator);
  if (paidCents === undefined || estimatedCents === undefined) return undefined;
  return { estimatedCents, paidCents };
}

/** `values` must have passed the schema of `createCostFormSchema`. */
export function parseCostForm(values: CostFormValues, separator: DecimalSeparator): CostFields {
  const { estimated, paid, withheld, ...fields } = values;
  const amounts = parseCostAmounts(values, separator);
  if (!amounts) {
    throw new RangeError(`estimated and paid must be amounts, received "${estimated}", "${paid}"`);
  }
  const withheldCents = parseOptionalAmount(withheld, separator) ?? 0;
  return normalizeRefund({ ...fields, ...amounts, withheldCents });
}
