import {
  calculateBudgetProjection,
  COST_CATEGORY_LABELS,
  groupCostsByCategory,
  type Cost,
} from '@boxturtle/domain';
import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';
import { createThemedStyles, GUTTER, spacing } from '../../../shared/theme';
import { SectionLabel, Text } from '../../../shared/ui';
import { useCurrentMove } from '../../moves/MoveSelectionProvider';
import { AmountHeading } from '../AmountHeading';
import { CATEGORY_TILES } from '../costAppearance';
import { useFormatAmount } from '../useFormatAmount';
import { BudgetBar } from './BudgetBar';
import { formatEmptyCategories, formatReportSummary } from './reportText';
import { ReportTotalCard } from './ReportTotalCard';

/** The view at `ref` has its own padding and background, so that it can be captured as an image. */
export function BudgetReport({ costs, ref }: { costs: Cost[]; ref: Ref<View> }): ReactElement {
  const styles = useStyles();
  const move = useCurrentMove();
  const formatAmount = useFormatAmount();
  const projection = calculateBudgetProjection(costs);
  const groups = groupCostsByCategory(costs);
  const emptyCategoriesText = formatEmptyCategories(groups);
  return (
    <View ref={ref} collapsable={false} style={styles.report}>
      <View style={styles.summary}>
        <SectionLabel>{move.name}</SectionLabel>
        <AmountHeading
          label={projection.outstandingCents > 0 ? 'Heading for' : 'You’ve paid'}
          amount={formatAmount(projection.projectedCents)}
        />
        <Text color="onSurfaceVariant">{formatReportSummary(projection, formatAmount)}</Text>
      </View>
      {groups.map(({ category, totals }) => (
        <BudgetBar
          key={category}
          label={COST_CATEGORY_LABELS[category]}
          amounts={totals}
          tile={CATEGORY_TILES[category]}
        />
      ))}
      {emptyCategoriesText !== undefined && (
        <Text variant="detail" color="onSurfaceVariant">
          {emptyCategoriesText}
        </Text>
      )}
      <ReportTotalCard projection={projection} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  report: {
    flexGrow: 1,
    gap: 20,
    marginHorizontal: -GUTTER,
    marginVertical: -spacing.sm,
    padding: GUTTER,
    backgroundColor: colors.background,
  },
  summary: { gap: spacing.xs },
}));
