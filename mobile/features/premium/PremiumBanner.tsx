import type { PremiumFeature } from '@boxturtle/domain';
import type { ReactElement } from 'react';
import { Banner, Button } from '../../shared/ui';
import { useIsPremium } from './EntitlementProvider';
import { useOpenPaywall } from './useOpenPaywall';

interface PremiumBannerProps {
  feature: PremiumFeature;
  message: string;
}

/** Tops a premium screen that stays readable after a lapse. Renders nothing with premium. */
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
