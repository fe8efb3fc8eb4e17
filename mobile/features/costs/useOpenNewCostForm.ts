import type { CostSuggestion } from '@boxturtle/domain';
import { useStackNavigation } from '../common/routes';
import { useRecords } from '../common/useRecords';
import { useCurrentMove } from '../moves/MoveSelectionProvider';
import { usePremiumGuard } from '../premium/usePremiumGuard';

/** Returns a function that opens an empty cost form, or the Paywall at the free limit. */
export function useOpenNewCostForm(): (suggestion?: CostSuggestion) => void {
  const navigation = useStackNavigation();
  const costs = useRecords('cost', useCurrentMove().id);
  const { requireCapacity } = usePremiumGuard();
  return (suggestion) =>
    requireCapacity('costs', costs.length, () => navigation.navigate('CostForm', { suggestion }));
}
