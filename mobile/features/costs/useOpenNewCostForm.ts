import type { CostSuggestion } from '@boxturtle/domain';
import { useStackNavigation } from '../common/routes';
import { usePremiumGuard } from '../premium/usePremiumGuard';
import { useCosts } from './useCosts';

/** Returns a function that opens an empty cost form, or the Paywall at the free limit. */
export function useOpenNewCostForm(): (suggestion?: CostSuggestion) => void {
  const navigation = useStackNavigation();
  const costCount = useCosts().length;
  const { requireCapacity } = usePremiumGuard();
  return (suggestion) =>
    requireCapacity('costs', costCount, () => navigation.navigate('CostForm', { suggestion }));
}
