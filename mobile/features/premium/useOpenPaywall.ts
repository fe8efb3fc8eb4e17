import type { PremiumFeature } from '@boxturtle/domain';
import { useStackNavigation } from '../common/routes';

export function useOpenPaywall(): (feature: PremiumFeature) => void {
  const navigation = useStackNavigation();
  return (feature) => navigation.navigate('Paywall', { feature });
}
