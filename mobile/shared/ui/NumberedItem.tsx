import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../theme';
import { Text } from './Text';

export function NumberedItem({
  number,
  children,
}: PropsWithChildren<{ number: number }>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.item}>
      <View style={styles.number}>
        <Text variant="small" weight="semibold" color="accent">
          {number}
        </Text>
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  item: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  number: {
    minWidth: 24,
    minHeight: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tag,
    backgroundColor: colors.accentContainer,
  },
  content: { flexShrink: 1 },
}));
