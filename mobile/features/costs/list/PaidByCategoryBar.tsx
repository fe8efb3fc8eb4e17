import { calculateCostTotals, groupCostsByCategory, type Cost } from '@boxturtle/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, useColors } from '../../../shared/theme';
import { CATEGORY_TILES } from '../costAppearance';

/** Each category's paid amount as a segment of the projected total. The list has the same figures. */
export function PaidByCategoryBar({ costs }: { costs: Cost[] }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const paidGroups = groupCostsByCategory(costs).filter(({ totals }) => totals.paidCents > 0);
  const { outstandingCents } = calculateCostTotals(costs);
  return (
    <View aria-hidden style={styles.track}>
      {paidGroups.map(({ category, totals }) => (
        <View
          key={category}
          style={[
            styles.segment,
            { flexGrow: totals.paidCents, backgroundColor: colors[CATEGORY_TILES[category].tint] },
          ]}
        />
      ))}
      {outstandingCents > 0 && <View style={{ flexGrow: outstandingCents }} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    gap: 2,
    borderRadius: radii.full,
    overflow: 'hidden',
    height: 10,
    backgroundColor: colors.grayContainer,
  },
  segment: { flexBasis: 3 },
}));
