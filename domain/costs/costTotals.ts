import sumBy from 'lodash/sumBy';
import type { Cost, CostAmounts } from './cost';

export interface CostTotals extends CostAmounts {
  outstandingCents: number;
  depositsDueCents: number;
}

/** Returns the unpaid part of `estimatedCents`; 0 when `paidCents` exceeds it. */
export function calculateOutstandingCents({ estimatedCents, paidCents }: CostAmounts): number {
  return Math.max(estimatedCents - paidCents, 0);
}

/** Returns the part of `paidCents` that exceeds `estimatedCents`. */
export function calculateOverBudgetCents({ estimatedCents, paidCents }: CostAmounts): number {
  return Math.max(paidCents - estimatedCents, 0);
}

/** Returns 0 until `cost.refunded` is set. */
export function calculateRefundedCents(cost: Cost): number {
  return cost.refunded ? cost.paidCents - cost.withheldCents : 0;
}

export function isDepositDue(cost: Cost): boolean {
  return cost.refundable && !cost.refunded && cost.paidCents > 0;
}

export function calculateCostTotals(costs: Cost[]): CostTotals {
  return {
    estimatedCents: sumBy(costs, (cost) => cost.estimatedCents),
    paidCents: sumBy(costs, (cost) => cost.paidCents),
    outstandingCents: sumBy(costs, calculateOutstandingCents),
    depositsDueCents: sumBy(costs.filter(isDepositDue), (cost) => cost.paidCents),
  };
}
