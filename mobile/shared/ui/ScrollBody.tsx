import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, GUTTER, spacing } from '../theme';

export interface ScrollBodyProps extends PropsWithChildren {
  /** Stays at the bottom of the screen, above the keyboard. */
  footer?: ReactNode;
}

/** Padded, scrolling content that keeps the focused field clear of the keyboard and the footer. */
export function ScrollBody({ footer, children }: ScrollBodyProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: spacing.xl + (footer ? 0 : insets.bottom) },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrollView: { flex: 1 },
  content: { flexGrow: 1, gap: 20, paddingHorizontal: GUTTER, paddingTop: spacing.sm },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: GUTTER,
    paddingTop: spacing.md,
    backgroundColor: colors.background,
  },
}));
