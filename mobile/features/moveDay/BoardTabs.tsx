import { BOX_STATUS_LABELS, formatCount, type BoxStatus } from '@boxturtle/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, GUTTER, MIN_TOUCH_SIZE, radii, spacing } from '../../shared/theme';
import { Text, Touchable } from '../../shared/ui';

interface BoardTabsProps {
  columns: { status: BoxStatus; boxes: unknown[] }[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function BoardTabs({ columns, selectedIndex, onSelect }: BoardTabsProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabs}>
      {columns.map(({ status, boxes }, index) => {
        const isSelected = index === selectedIndex;
        const color = isSelected ? 'accent' : 'onSurface';
        return (
          <Touchable
            key={status}
            role="tab"
            aria-label={`${BOX_STATUS_LABELS[status]}, ${formatCount(boxes.length, 'box', 'boxes')}`}
            aria-selected={isSelected}
            onPress={() => onSelect(index)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Text variant="heading" color={color} isTabular maxFontSizeMultiplier={1.1}>
              {boxes.length}
            </Text>
            <Text variant="small" color={color} maxFontSizeMultiplier={1.1}>
              {BOX_STATUS_LABELS[status]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tabs: { flexDirection: 'row', paddingHorizontal: GUTTER, paddingVertical: spacing.xs },
  tab: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.background,
  },
  selectedTab: { backgroundColor: colors.accentContainer },
}));
