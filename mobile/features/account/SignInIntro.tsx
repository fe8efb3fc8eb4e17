import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Mascot } from '../../shared/artwork/Mascot';
import { spacing } from '../../shared/theme';
import { Text } from '../../shared/ui';

/** In a shorter window, the mascot would leave no space for the field above the keyboard. */
const MIN_MASCOT_WINDOW_HEIGHT = 700;

/** `children` is the text below `title`. */
export function SignInIntro({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <View style={styles.intro}>
      {height >= MIN_MASCOT_WINDOW_HEIGHT && (
        <View style={styles.mascot}>
          <Mascot width={112} />
        </View>
      )}
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="onSurfaceVariant" align="center">
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.sm },
  mascot: { alignItems: 'center' },
});
