import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../shared/theme';

const MIN_LEADING_WIDTH = 108;

/** `trailing`, usually an amount, wraps onto its own line when it does not fit beside `children`. */
export function SplitRow({
  trailing,
  children,
}: PropsWithChildren<{ trailing: ReactNode }>): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      <View style={[styles.leading, { flexBasis: MIN_LEADING_WIDTH * fontScale }]}>{children}</View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  // Yoga gives the only child with flexGrow and flexShrink a basis of 0, which prevents wrapping.
  leading: { flexGrow: 1, maxWidth: '100%' },
  trailing: { maxWidth: '100%', alignItems: 'flex-end' },
});
