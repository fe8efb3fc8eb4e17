import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName } from '../../shared/theme';
import { Text } from '../../shared/ui';
import { useFormatAmount } from '../costs/useFormatAmount';
import type { MoveSummary } from './useMoveSummary';

interface FigureProps {
  value: string | number;
  label: string;
  color?: ColorName;
}

function Figure({ value, label, color }: FigureProps): ReactElement {
  return (
    <View accessible role="group" aria-label={`${value} ${label}`}>
      <Text variant="subheading" color={color} maxFontSizeMultiplier={1.5} isTabular>
        {value}
      </Text>
      <Text variant="caption" color="onSurfaceVariant" maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </View>
  );
}

export function SummaryFigures({ summary }: { summary: MoveSummary }): ReactElement {
  const formatAmount = useFormatAmount();
  const { percentDone, overdueCount, boxCount, paidCents } = summary;
  return (
    <View style={styles.figures}>
      <Figure
        value={`${percentDone}%`}
        label="done"
        color={percentDone === 100 ? 'accent' : undefined}
      />
      <Figure
        value={overdueCount}
        label="overdue"
        color={overdueCount > 0 ? 'danger' : undefined}
      />
      <Figure value={boxCount} label={boxCount === 1 ? 'box' : 'boxes'} />
      <Figure value={formatAmount(paidCents)} label="paid" />
    </View>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: 20,
    paddingBottom: spacing.lg,
  },
});
