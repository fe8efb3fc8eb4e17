import { COST_CATEGORY_LABELS, type CostGroup } from '@boxturtle/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, spacing } from '../../../shared/theme';
import { IconTile, Text } from '../../../shared/ui';
import { CATEGORY_TILES, formatPaidOfEstimated } from '../costAppearance';
import { useFormatAmount } from '../useFormatAmount';

export function CategoryHeading({ group }: { group: CostGroup }): ReactElement {
  const formatAmount = useFormatAmount();
  return (
    <View style={styles.heading}>
      <IconTile {...CATEGORY_TILES[group.category]} />
      <View style={styles.texts}>
        <Text role="heading" variant="subheading">
          {COST_CATEGORY_LABELS[group.category]}
        </Text>
        <Text variant="detail" color="onSurfaceVariant" isTabular style={styles.subtotal}>
          {formatPaidOfEstimated(group.totals, formatAmount)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: GUTTER,
    paddingTop: spacing.lg,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  subtotal: { flexShrink: 1 },
});
