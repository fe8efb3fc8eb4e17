import {
  COST_CATEGORIES,
  COST_CATEGORY_LABELS,
  type BudgetProjection,
  type CostGroup,
} from '@boxturtle/domain';
import type { AmountFormatter } from '../useFormatAmount';

export function formatReportSummary(
  projection: BudgetProjection,
  formatAmount: AmountFormatter,
): string {
  const { overEstimateCents, expectedRefundCents, netCents, projectedCents } = projection;
  const comparison =
    overEstimateCents > 0
      ? `That’s ${formatAmount(overEstimateCents)} over your estimate.`
      : 'That’s right on your estimate.';
  if (netCents === projectedCents) return comparison;
  const condition = expectedRefundCents > 0 ? 'Once deposits are back' : 'After refunds';
  return `${comparison} ${condition}, the move costs you ${formatAmount(netCents)}.`;
}

/** Returns undefined when `groups` covers every category. */
export function formatEmptyCategories(groups: CostGroup[]): string | undefined {
  const labels = COST_CATEGORIES.filter(
    (category) => !groups.some((group) => group.category === category),
  ).map((category) => COST_CATEGORY_LABELS[category].toLowerCase());
  if (labels.length === 0) return undefined;
  return `Nothing yet for ${labels.join(', ').replace(/, (\w+)$/, ' or $1')}.`;
}
