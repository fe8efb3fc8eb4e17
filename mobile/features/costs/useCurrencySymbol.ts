import { getCurrencySymbol } from '@boxturtle/domain';
import { useServices } from '../common/useServices';
import { useCurrentMove } from '../moves/MoveSelectionProvider';

export function useCurrencySymbol(): string {
  const { languageTag } = useServices().device.getLocale();
  return getCurrencySymbol(useCurrentMove().currency, languageTag);
}
