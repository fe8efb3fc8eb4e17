import {
  calculateOutstandingCents,
  calculateOverBudgetCents,
  isDepositDue,
  type Cost,
  type CostAmounts,
  type CostCategory,
} from '@boxturtle/domain';
import type { ColorName } from '../../shared/theme';
import type { IconTileProps } from '../../shared/ui';
import type { AmountFormatter } from './useFormatAmount';

export const CATEGORY_TILES: Record<CostCategory, IconTileProps> = {
  movers: { icon: 'truck', tint: 'green' },
  supplies: { icon: 'package', tint: 'orange' },
  deposits: { icon: 'key', tint: 'blue' },
  travel: { icon: 'navigation', tint: 'violet' },
  utilities: { icon: 'zap', tint: 'teal' },
  tips: { icon: 'heart', tint: 'olive' },
  other: { icon: 'tag', tint: 'gray' },
};

export interface CostStatus {
  text: string;
  color: ColorName;
}

/** Returns undefined when `paidCents` equals `estimatedCents`. */
export function getBalanceStatus(
  amounts: CostAmounts,
  formatAmount: AmountFormatter,
): CostStatus | undefined {
  if (amounts.paidCents === amounts.estimatedCents) return undefined;
  const overBudgetCents = calculateOverBudgetCents(amounts);
  if (overBudgetCents > 0)
    return { text: `${formatAmount(overBudgetCents)} over`, color: 'danger' };
  const outstandingCents = calculateOutstandingCents(amounts);
  return { text: `${formatAmount(outstandingCents)} to pay`, color: 'onSurfaceVariant' };
}

function getRefundStatus(cost: Cost, formatAmount: AmountFormatter): CostStatus | undefined {
  if (!cost.refundable) return undefined;
  if (!cost.refunded)
    return { text: isDepositDue(cost) ? 'Due back' : 'Refundable', color: 'blue' };
  if (cost.withheldCents === 0) return { text: 'Refunded', color: 'accent' };
  return { text: `They kept ${formatAmount(cost.withheldCents)}`, color: 'warning' };
}

/** Returns at least one status. */
export function listCostStatuses(cost: Cost, formatAmount: AmountFormatter): CostStatus[] {
  const statuses = [
    getBalanceStatus(cost, formatAmount),
    getRefundStatus(cost, formatAmount),
  ].filter((status) => status !== undefined);
  if (statuses.length > 0) return statuses;
  return [{ text: cost.paidCents > 0 ? 'Paid' : 'No amount yet', color: 'onSurfaceVariant' }];
}

/** Returns, for example, "$200.00 of $800.00". */
export function formatPaidOfEstimated(amounts: CostAmounts, formatAmount: AmountFormatter): string {
  return `${formatAmount(amounts.paidCents)} of ${formatAmount(amounts.estimatedCents)}`;
}
