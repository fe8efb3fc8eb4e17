import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { COST_CATEGORIES, type Cost, type CostCategory } from './cost';
import { calculateCostTotals, calculateOutstandingCents, type CostTotals } from './costTotals';

export type CostFilter = 'all' | 'outstanding' | 'refundable';

export interface CostGroup {
  category: CostCategory;
  costs: Cost[];
  totals: CostTotals;
}

const FILTER_PREDICATES: Record<CostFilter, (cost: Cost) => boolean> = {
  all: () => true,
  outstanding: (cost) => calculateOutstandingCents(cost) > 0,
  refundable: (cost) => cost.refundable,
};

export function filterCosts(costs: Cost[], filter: CostFilter): Cost[] {
  return costs.filter(FILTER_PREDICATES[filter]);
}

/** Omits empty categories. Sorts each group by descending date, then by descending index. */
export function groupCostsByCategory(costs: Cost[]): CostGroup[] {
  const sortedCosts = sortBy(costs, (cost) => cost.date).reverse();
  const costsByCategory = groupBy(sortedCosts, (cost) => cost.category);
  return COST_CATEGORIES.flatMap((category) => {
    const categoryCosts = costsByCategory[category];
    if (!categoryCosts) return [];
    return { category, costs: categoryCosts, totals: calculateCostTotals(categoryCosts) };
  });
}
