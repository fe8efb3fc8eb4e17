import { ESSENTIAL_CATEGORY_LABELS, type EssentialCategory } from '@boxturtle/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, spacing } from '../../shared/theme';
import { CompletionCount, IconButton, IconTile, Text } from '../../shared/ui';
import { ESSENTIAL_CATEGORY_TILES } from './categoryTiles';

interface EssentialCategoryHeadingProps {
  category: EssentialCategory;
  packedCount: number;
  itemCount: number;
  onAdd: (category: EssentialCategory) => void;
}

export function EssentialCategoryHeading({
  category,
  packedCount,
  itemCount,
  onAdd,
}: EssentialCategoryHeadingProps): ReactElement {
  const label = ESSENTIAL_CATEGORY_LABELS[category];
  return (
    <View style={styles.heading}>
      <IconTile {...ESSENTIAL_CATEGORY_TILES[category]} />
      <Text role="heading" variant="subheading" maxFontSizeMultiplier={1.5} style={styles.title}>
        {label}
      </Text>
      <CompletionCount doneCount={packedCount} totalCount={itemCount} maxFontSizeMultiplier={1.4} />
      <IconButton
        icon="plus"
        label={`Add to ${label}`}
        variant="plain"
        onPress={() => onAdd(category)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: GUTTER,
    paddingRight: spacing.xs,
    paddingTop: spacing.lg,
  },
  title: { flex: 1, marginLeft: spacing.sm },
});
