import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, MIN_TOUCH_SIZE, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title?: string;
  /** Forms and the Paywall use `close`. */
  exitButton?: 'back' | 'close';
  /** Icon buttons at the trailing edge. */
  actions?: ReactNode;
}

const EXIT_BUTTONS = {
  back: { icon: 'arrow-left', label: 'Back' },
  close: { icon: 'x', label: 'Close' },
} as const;

export function ScreenHeader({
  title,
  exitButton = 'back',
  actions,
}: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.md }]}>
      <IconButton {...EXIT_BUTTONS[exitButton]} onPress={() => navigation.goBack()} />
      {title !== undefined && (
        <Text role="heading" variant="subheading" align="center" style={styles.title}>
          {title}
        </Text>
      )}
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: GUTTER,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1 },
  actions: { minWidth: MIN_TOUCH_SIZE, flexDirection: 'row', gap: spacing.sm },
});
