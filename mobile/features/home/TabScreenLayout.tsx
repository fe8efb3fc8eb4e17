import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, GUTTER, spacing } from '../../shared/theme';
import { Text } from '../../shared/ui';
import { ReadOnlyBanner } from '../moves/ReadOnlyBanner';
import { SummaryBar } from './SummaryBar';

interface TabScreenLayoutProps extends PropsWithChildren {
  title: string;
  subtitle: string;
  /** Icon buttons at the trailing edge. */
  actions?: ReactNode;
}

/** `children` span the screen's width and scroll by themselves. */
export function TabScreenLayout({
  title,
  subtitle,
  actions,
  children,
}: TabScreenLayoutProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <View style={styles.fill}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text variant="detail" color="onSurfaceVariant" maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Text>
        </View>
        {actions}
      </View>
      <ReadOnlyBanner />
      <View style={styles.fill}>{children}</View>
      <SummaryBar />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: spacing.md,
  },
  fill: { flex: 1 },
}));
