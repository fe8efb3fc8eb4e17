import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useColors } from '../../shared/theme';
import { Icon, ListRow, RowContent, RowGroup, Section } from '../../shared/ui';
import { useStackNavigation } from '../common/routes';
import { useToday } from '../common/TodayProvider';
import { useReportError } from '../common/useReportError';
import { useServices } from '../common/useServices';
import { describeEntitlement } from './describeEntitlement';
import { useActiveEntitlement } from './EntitlementProvider';
import { PurchaseNotice } from './PurchaseNotice';
import { usePurchase } from './usePurchase';

export function SubscriptionSection(): ReactElement {
  const navigation = useStackNavigation();
  const colors = useColors();
  const today = useToday();
  const { billing } = useServices();
  const entitlement = useActiveEntitlement();
  const reportError = useReportError();
  const { outcome, isRestoring, restorePurchase } = usePurchase();

  const openSubscriptionPage = (): Promise<void> =>
    billing
      .openSubscriptionPage()
      .catch((error: unknown) => reportError(error, 'We couldn’t open the store. Try again.'));

  return (
    <Section label="Subscription">
      <RowGroup>
        {entitlement ? (
          <RowContent
            icon="star"
            title="Premium"
            subtitle={describeEntitlement(entitlement, today)}
          />
        ) : (
          <ListRow
            icon="star"
            tint="orange"
            title="Free plan"
            subtitle="See what Premium adds"
            onPress={() => navigation.navigate('Paywall')}
          />
        )}
        {entitlement?.isFromAccount ? (
          <RowContent
            icon="credit-card"
            tint="blue"
            title="Manage subscription"
            subtitle="Use the phone you subscribed on"
          />
        ) : (
          <ListRow
            icon="credit-card"
            tint="blue"
            title="Manage subscription"
            trailing={<Icon name="external-link" size={18} color="onSurfaceVariant" />}
            onPress={openSubscriptionPage}
          />
        )}
        <ListRow
          icon="rotate-ccw"
          tint="teal"
          title="Restore purchase"
          disabled={isRestoring}
          trailing={isRestoring ? <ActivityIndicator color={colors.accent} aria-hidden /> : null}
          onPress={restorePurchase}
        />
      </RowGroup>
      <PurchaseNotice outcome={outcome} />
      <RowGroup>
        <ListRow
          icon="file-text"
          tint="gray"
          title="Terms"
          onPress={() => navigation.navigate('Terms')}
        />
        <ListRow
          icon="shield"
          tint="gray"
          title="Privacy"
          onPress={() => navigation.navigate('Privacy')}
        />
      </RowGroup>
    </Section>
  );
}
