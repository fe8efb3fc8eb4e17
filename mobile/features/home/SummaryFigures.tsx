import type { TaskFilter } from '@boxturtle/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, spacing, type ColorName } from '../../shared/theme';
import { Text, Touchable } from '../../shared/ui';
import { useStackNavigation } from '../common/routes';
import { useFormatAmount } from '../costs/useFormatAmount';
import type { MoveSummary } from './useMoveSummary';

interface FigureProps {
  value: string | number;
  label: string;
  color?: ColorName;
  onPress: () => void;
}

function Figure({ value, label, color, onPress }: FigureProps): ReactElement {
  return (
    <Touchable aria-label={`${value} ${label}`} onPress={onPress} style={styles.figure}>
      <Text variant="subheading" color={color} maxFontSizeMultiplier={1.5} isTabular>
        {value}
      </Text>
      <Text variant="caption" color="onSurfaceVariant" maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Touchable>
  );
}

interface SummaryFiguresProps {
  summary: MoveSummary;
  onFilterChange: (filter: TaskFilter) => void;
}

export function SummaryFigures({ summary, onFilterChange }: SummaryFiguresProps): ReactElement {
  const navigation = useStackNavigation();
  const formatAmount = useFormatAmount();
  const { percentDone, overdueCount, boxCount, paidCents } = summary;
  return (
    <View style={styles.figures}>
      <Figure
        value={`${percentDone}%`}
        label="done"
        color={percentDone === 100 ? 'accent' : undefined}
        onPress={() => onFilterChange('all')}
      />
      <Figure
        value={overdueCount}
        label="overdue"
        color={overdueCount > 0 ? 'danger' : undefined}
        onPress={() => onFilterChange('overdue')}
      />
      <Figure
        value={boxCount}
        label={boxCount === 1 ? 'box' : 'boxes'}
        onPress={() => navigation.navigate('Home', { screen: 'Boxes' })}
      />
      <Figure
        value={formatAmount(paidCents)}
        label="paid"
        onPress={() => navigation.navigate('Home', { screen: 'Costs' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: 20,
    paddingBottom: spacing.md,
  },
});
