import type { CalendarDate } from '../dates';
import type { MoveChildMetadata } from '../records/recordMetadata';

export const COST_CATEGORIES = [
  'movers',
  'supplies',
  'deposits',
  'travel',
  'utilities',
  'tips',
  'other',
] as const;
export type CostCategory = (typeof COST_CATEGORIES)[number];

export const COST_CATEGORY_LABELS: Record<CostCategory, string> = {
  movers: 'Movers',
  supplies: 'Supplies',
  deposits: 'Deposits',
  travel: 'Travel',
  utilities: 'Utilities',
  tips: 'Tips',
  other: 'Other',
};

/** Amounts are integer hundredths of the move's currency. */
export interface Cost extends MoveChildMetadata {
  title: string;
  category: CostCategory;
  estimatedCents: number;
  paidCents: number;
  refundable: boolean;
  refunded: boolean;
  /** The part of `paidCents` that a partial refund did not return. */
  withheldCents: number;
  date: CalendarDate;
}

export type CostSuggestion = Pick<Cost, 'title' | 'category' | 'refundable'>;

/** The fields that the user edits. */
export type CostFields = Omit<Cost, keyof MoveChildMetadata>;

/** The estimated and paid amounts of one cost, or their sums over several. */
export type CostAmounts = Pick<Cost, 'estimatedCents' | 'paidCents'>;

export function hasAmount({ estimatedCents, paidCents }: CostAmounts): boolean {
  return estimatedCents > 0 || paidCents > 0;
}

/**
 * Restores the invariants: `refunded` requires `refundable`, and `withheldCents` requires
 * `refunded` and is at most `paidCents`.
 */
export function normalizeRefund(fields: CostFields): CostFields {
  const refunded = fields.refundable && fields.refunded;
  const withheldCents = refunded ? Math.min(fields.withheldCents, fields.paidCents) : 0;
  return { ...fields, refunded, withheldCents };
}
