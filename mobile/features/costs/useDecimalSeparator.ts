import type { DecimalSeparator } from '@boxturtle/domain';
import { useServices } from '../common/useServices';

export function useDecimalSeparator(): DecimalSeparator {
  return useServices().device.getLocale().decimalSeparator;
}
