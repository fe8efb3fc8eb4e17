import type { PremiumFeature } from '@boxturtle/domain';
import type { ReactElement } from 'react';
import { Banner, Button } from '../../shared/ui';
import { useIsPremium } from './EntitlementProvider';
import { useOpenPaywall } from './useOpenPaywall';

interface PremiumBannerProps {
  feature: PremiumFeature;
  message: string;
}

/** The notice on a screen that stays readable after premium expires. Null with premium. */
export function PremiumBanner({ feature, message }: PremiumBannerProps): ReactElement | null {
  const isPremium = useIsPremium();
  const openPaywall = useOpenPaywall();
  if (isPremium) return null;
  return (
    <Banner icon="lock" tint="orange" title="This is part of Premium" message={message}>
      <Button
        label="See Premium"
        variant="secondary"
        size="compact"
        onPress={() => openPaywall(feature)}
      />
    </Banner>
  );
}
