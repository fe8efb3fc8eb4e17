import type { BudgetProjection } from '@boxturtle/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../shared/theme';
import { Card, Divider, Text } from '../../../shared/ui';
import { SplitRow } from '../SplitRow';
import { useFormatAmount } from '../useFormatAmount';
import { BudgetBar } from './BudgetBar';

interface AmountLineProps {
  label: string;
  amount: string;
  isSum?: boolean;
}

function AmountLine({ label, amount, isSum = false }: AmountLineProps): ReactElement {
  const variant = isSum ? 'rowTitle' : 'detail';
  const color = isSum ? 'onSurface' : 'onSurfaceVariant';
  return (
    <View accessible role="group" aria-label={`${label}, ${amount}`}>
      <SplitRow
        trailing={
          <Text variant={variant} color={color} isTabular>
            {amount}
          </Text>
        }
      >
        <Text variant={variant} color={color}>
          {label}
        </Text>
      </SplitRow>
    </View>
  );
}

/** The total's bar, and the calculation from the paid amount to the net cost. */
export function ReportTotalCard({ projection }: { projection: BudgetProjection }): ReactElement {
  const formatAmount = useFormatAmount();
  const { refundedCents, expectedRefundCents, withheldCents } = projection;
  return (
    <Card style={styles.card}>
      <BudgetBar label="Total" amounts={projection} />
      <View style={styles.lines}>
        <AmountLine label="Paid" amount={formatAmount(projection.paidCents)} />
        <AmountLine label="Still to pay" amount={formatAmount(projection.outstandingCents)} />
        <AmountLine
          label="Projected total"
          amount={formatAmount(projection.projectedCents)}
          isSum
        />
      </View>
      <Divider />
      <View style={styles.lines}>
        {refundedCents > 0 && (
          <AmountLine label="Already refunded" amount={`−${formatAmount(refundedCents)}`} />
        )}
        {expectedRefundCents > 0 && (
          <AmountLine label="Still to come back" amount={`−${formatAmount(expectedRefundCents)}`} />
        )}
        <AmountLine label="Net cost" amount={formatAmount(projection.netCents)} isSum />
        {withheldCents > 0 && (
          <Text variant="caption" color="warning">
            Includes {formatAmount(withheldCents)} kept from your deposits
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginTop: 'auto' },
  lines: { gap: spacing.xs },
});
