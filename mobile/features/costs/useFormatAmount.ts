import { formatAmount } from '@boxturtle/domain';
import { useServices } from '../common/useServices';
import { useCurrentMove } from '../moves/MoveSelectionProvider';

/** Returns a formatter for the current move's currency in the device's locale. */
export function useFormatAmount(): (cents: number) => string {
  const { currency } = useCurrentMove();
  const { languageTag } = useServices().device.getLocale();
  return (cents) => formatAmount(cents, currency, languageTag);
}
