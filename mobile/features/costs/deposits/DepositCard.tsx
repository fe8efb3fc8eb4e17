import { calculateRefundedCents, formatDate, type Cost } from '@boxturtle/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, spacing } from '../../../shared/theme';
import { Banner, Button, Card, ListRow } from '../../../shared/ui';
import { useStackNavigation } from '../../common/routes';
import { CATEGORY_TILES } from '../costAppearance';
import { useFormatAmount } from '../useFormatAmount';

interface DepositCardProps {
  cost: Cost;
  onFullRefund: () => void;
  onPartialRefund: () => void;
}

function RefundBanner({ cost }: { cost: Cost }): ReactElement {
  const formatAmount = useFormatAmount();
  if (cost.withheldCents === 0)
    return <Banner icon="check-circle" tint="green" title="Refunded in full" />;
  return (
    <Banner
      icon="pie-chart"
      tint="orange"
      title={`They kept ${formatAmount(cost.withheldCents)}`}
      message={`You got ${formatAmount(calculateRefundedCents(cost))} back`}
    />
  );
}

export function DepositCard({
  cost,
  onFullRefund,
  onPartialRefund,
}: DepositCardProps): ReactElement {
  const navigation = useStackNavigation();
  const formatAmount = useFormatAmount();
  return (
    <Card style={styles.card}>
      <ListRow
        {...CATEGORY_TILES[cost.category]}
        title={cost.title}
        subtitle={`Paid ${formatDate(cost.date, 'monthDayYear')}`}
        value={formatAmount(cost.paidCents)}
        onPress={() => navigation.navigate('CostForm', { costId: cost.id })}
      />
      {cost.refunded ? (
        <RefundBanner cost={cost} />
      ) : (
        <View style={styles.actions}>
          <Button
            label="Only part"
            aria-label={`Only part came back, ${cost.title}`}
            variant="secondary"
            size="compact"
            onPress={onPartialRefund}
            style={styles.action}
          />
          <Button
            label="Got it back"
            aria-label={`Got it back, ${cost.title}`}
            icon="check"
            size="compact"
            onPress={onFullRefund}
            style={styles.action}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: GUTTER, marginTop: spacing.md, paddingTop: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
