import { useIsFocused } from '@react-navigation/native';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { useBackButton } from '../hooks/useBackButton';
import { createThemedStyles, GUTTER, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface SelectionBarProps extends PropsWithChildren {
  selectedCount: number;
  onCancel: () => void;
}

/** The bar below a list in selection mode. `children` are the bulk actions. */
export function SelectionBar({
  selectedCount,
  onCancel,
  children,
}: SelectionBarProps): ReactElement {
  const styles = useStyles();
  useBackButton(useIsFocused(), onCancel);
  // The keyboard of a search field would cover the bar.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <View style={styles.bar}>
      <View style={styles.count}>
        <IconButton icon="x" label="Cancel selection" variant="plain" onPress={onCancel} />
        <Text variant="rowTitle" aria-live="polite">
          {selectedCount} selected
        </Text>
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingLeft: spacing.xs,
    paddingRight: GUTTER,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  count: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  actions: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
}));
