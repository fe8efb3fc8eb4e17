import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Mascot } from '../../../shared/artwork/Mascot';
import { Banner, Button, ScreenLayout, Text, useShowToast } from '../../../shared/ui';
import { useStackNavigation, type ScreenProps } from '../../common/routes';
import { useServices } from '../../common/useServices';
import { useIsPremium } from '../EntitlementProvider';
import { usePurchase } from '../usePurchase';
import { FeatureList } from './FeatureList';
import { PaywallActions } from './PaywallActions';
import { getPaywallHeading } from './paywallHeadings';
import { PlanPicker, PlanPickerPlaceholder } from './PlanPicker';

/** The height of the whole screen's content at a font scale of 1. */
const CONTENT_HEIGHT = 750;

/** When the content overflows, the plans and the buy button precede the feature list. */
function useIsOverflowing(): boolean {
  const { height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return CONTENT_HEIGHT * fontScale > height - insets.top - insets.bottom;
}

/** Covers each source of premium: a purchase, a restore, a late approval and the account. */
function useCloseWhenPremium(): void {
  const navigation = useStackNavigation();
  const { device } = useServices();
  const showToast = useShowToast();
  const isPremium = useIsPremium();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isPremium || !isFocused) return;
    device.playHaptic('success');
    showToast({ message: 'You have Premium. Enjoy!', icon: 'unlock' });
    navigation.goBack();
  }, [isPremium, isFocused, device, showToast, navigation]);
}

export function PaywallScreen({ route }: ScreenProps<'Paywall'>): ReactElement {
  const { billing } = useServices();
  const isOverflowing = useIsOverflowing();
  const purchase = usePurchase();
  const [selectedProductId, setSelectedProductId] = useState<string | null>(null);
  const {
    data: plans,
    isLoading,
    isLoadingError,
    refetch,
  } = useQuery({ queryKey: ['plans'], queryFn: () => billing.getPlans(), staleTime: 0 });
  useCloseWhenPremium();

  const { headline, reason } = getPaywallHeading(route.params?.feature);
  const selectedPlan = plans?.find((plan) => plan.productId === selectedProductId) ?? plans?.[0];
  const actions = <PaywallActions plan={selectedPlan} purchase={purchase} />;

  return (
    <ScreenLayout exitButton="close" footer={!isOverflowing && actions}>
      <View style={styles.heading}>
        <Mascot width={112} />
        <Text role="heading" variant="title" align="center">
          {headline}
        </Text>
        <Text color="onSurfaceVariant" align="center">
          {reason}
        </Text>
      </View>
      {isLoadingError && (
        <Banner
          icon="wifi-off"
          tint="orange"
          title="We can’t reach the store"
          message="Buying needs a connection. Your move works without one."
        >
          <Button label="Try again" variant="secondary" size="compact" onPress={() => refetch()} />
        </Banner>
      )}
      {!isOverflowing && <FeatureList />}
      {isLoading && <PlanPickerPlaceholder />}
      {plans && (
        <PlanPicker
          plans={plans}
          selectedPlan={selectedPlan}
          onSelect={setSelectedProductId}
          isDisabled={purchase.isBuying}
        />
      )}
      {isOverflowing && actions}
      {isOverflowing && <FeatureList />}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: 2 },
});
