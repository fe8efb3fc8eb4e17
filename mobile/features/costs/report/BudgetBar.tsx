import {
  calculateOverBudgetCents,
  calculatePercentPaid,
  type CostAmounts,
} from '@boxturtle/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../shared/theme';
import { IconTile, ProgressMeter, Text, type IconTileProps } from '../../../shared/ui';
import { formatPaidOfEstimated } from '../costAppearance';
import { SplitRow } from '../SplitRow';
import { useFormatAmount } from '../useFormatAmount';

interface BudgetBarProps {
  label: string;
  amounts: CostAmounts;
  tile?: IconTileProps;
}

export function BudgetBar({ label, amounts, tile }: BudgetBarProps): ReactElement {
  const formatAmount = useFormatAmount();
  const percentPaid = calculatePercentPaid(amounts);
  const overBudgetCents = calculateOverBudgetCents(amounts);
  const isOverBudget = overBudgetCents > 0;
  const progressText = amounts.estimatedCents > 0 ? `${percentPaid}%` : 'No amount yet';
  return (
    <View style={styles.container}>
      <View style={styles.header}>
        {tile && <IconTile {...tile} />}
        <View style={styles.texts}>
          <SplitRow
            trailing={
              <Text
                variant="label"
                weight="semibold"
                color={isOverBudget ? 'danger' : 'onSurfaceVariant'}
                align="right"
                isTabular
              >
                {isOverBudget ? `${formatAmount(overBudgetCents)} over` : progressText}
              </Text>
            }
          >
            <Text variant="rowTitle">{label}</Text>
          </SplitRow>
          <Text variant="caption" color="onSurfaceVariant" isTabular>
            {formatPaidOfEstimated(amounts, formatAmount)}
          </Text>
        </View>
      </View>
      <ProgressMeter
        label={`${label} paid`}
        percent={percentPaid}
        tint={isOverBudget ? 'red' : tile?.tint}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
