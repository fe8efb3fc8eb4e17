import { formatAmount } from '@boxturtle/domain';
import { useServices } from '../common/useServices';
import { useCurrentMove } from '../moves/MoveSelectionProvider';

export type AmountFormatter = (cents: number) => string;

/** Returns a formatter for the current move's currency in the device's locale. */
export function useFormatAmount(): AmountFormatter {
  const { currency } = useCurrentMove();
  const { languageTag } = useServices().device.getLocale();
  return (cents) => formatAmount(cents, currency, languageTag);
}
