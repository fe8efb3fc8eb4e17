import { calculateBudgetProjection, type Cost } from '@boxturtle/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../../../shared/theme';
import { Card, Divider, Icon, Span, Text, Touchable } from '../../../shared/ui';
import { useStackNavigation } from '../../common/routes';
import { useIsPremium } from '../../premium/EntitlementProvider';
import { useFormatAmount } from '../useFormatAmount';
import { PaidByCategoryBar } from './PaidByCategoryBar';

/** A longer amount does not fit a 320 pt screen in the `display` variant. */
const MAX_DISPLAY_LENGTH = 11;

function Total({ label, amount }: { label: string; amount: string }): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label}, ${amount}`} style={styles.total}>
      <Text variant="subheading" maxFontSizeMultiplier={1.5} isTabular>
        {amount}
      </Text>
      <Text variant="caption" color="onSurfaceVariant">
        {label}
      </Text>
    </View>
  );
}

function DepositsDueButton({ amount }: { amount: string }): ReactElement {
  const navigation = useStackNavigation();
  return (
    <Touchable
      aria-label={`Deposits due back, ${amount}`}
      onPress={() => navigation.navigate('Deposits')}
      style={styles.total}
    >
      <View style={styles.link}>
        <Text variant="subheading" color="blue" maxFontSizeMultiplier={1.5} isTabular>
          {amount}
        </Text>
        <Icon name="chevron-right" size={16} color="blue" />
      </View>
      <Text variant="caption" color="onSurfaceVariant">
        Deposits due back
      </Text>
    </Touchable>
  );
}

export function CostTotalsCard({ costs }: { costs: Cost[] }): ReactElement {
  const isPremium = useIsPremium();
  const formatAmount = useFormatAmount();
  const totals = calculateBudgetProjection(costs);
  const paidAmount = formatAmount(totals.paidCents);
  return (
    <Card style={styles.card}>
      <View accessible role="group" aria-label={`Paid so far, ${paidAmount}`}>
        <Text variant="detail" color="onSurfaceVariant">
          Paid so far
        </Text>
        <Text
          variant={paidAmount.length > MAX_DISPLAY_LENGTH ? 'headline' : 'display'}
          numberOfLines={1}
          adjustsFontSizeToFit
          isTabular
        >
          {paidAmount}
        </Text>
      </View>
      <PaidByCategoryBar costs={costs} />
      <View style={styles.totals}>
        <Total label="Estimated" amount={formatAmount(totals.estimatedCents)} />
        <Total label="Outstanding" amount={formatAmount(totals.outstandingCents)} />
        <DepositsDueButton amount={formatAmount(totals.depositsDueCents)} />
      </View>
      {isPremium && totals.netCents !== totals.projectedCents && (
        <>
          <Divider />
          <Text variant="detail" color="onSurfaceVariant">
            After refunds, the move costs you{' '}
            <Span weight="semibold" color="onSurface">
              {formatAmount(totals.netCents)}
            </Span>
          </Text>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.md },
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    marginTop: spacing.xs,
  },
  total: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%' },
  link: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
