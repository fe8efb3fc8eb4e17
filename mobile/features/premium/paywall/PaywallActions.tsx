import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Plan } from '../../../services/billing/billing';
import { spacing } from '../../../shared/theme';
import { Button, Text } from '../../../shared/ui';
import { useStackNavigation } from '../../common/routes';
import { PurchaseNotice } from '../PurchaseNotice';
import type { Purchase } from '../usePurchase';

interface PaywallActionsProps {
  /** Undefined until the store has returned its plans. */
  plan: Plan | undefined;
  purchase: Purchase;
}

const LINK_PROPS = { variant: 'text', size: 'compact' } as const;

export function PaywallActions({ plan, purchase }: PaywallActionsProps): ReactElement {
  const navigation = useStackNavigation();
  const { outcome, isBuying, isRestoring, buyPlan, restorePurchase } = purchase;
  return (
    <View style={styles.actions}>
      <PurchaseNotice outcome={outcome} />
      {plan && (
        <>
          <Button
            label="Get Premium"
            isLoading={isBuying}
            disabled={isRestoring}
            onPress={() => buyPlan(plan.productId)}
          />
          <Text variant="caption" color="onSurfaceVariant" align="center">
            Renews at {plan.displayPrice} a {plan.period} until you cancel.
          </Text>
        </>
      )}
      <View style={styles.links}>
        <Button
          {...LINK_PROPS}
          label="Restore purchase"
          isLoading={isRestoring}
          disabled={isBuying}
          onPress={restorePurchase}
        />
        <Button {...LINK_PROPS} label="Terms" onPress={() => navigation.navigate('Terms')} />
        <Button {...LINK_PROPS} label="Privacy" onPress={() => navigation.navigate('Privacy')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginVertical: -spacing.sm,
  },
});
