import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Mascot } from '../artwork/Mascot';
import { createThemedStyles, radii, spacing } from '../theme';
import { Text } from './Text';

interface MessageViewProps extends PropsWithChildren {
  title: string;
  message?: string;
}

/** The empty, locked or error state of a screen or list. `children` are its buttons. */
export function MessageView({ title, message, children }: MessageViewProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>
        <Mascot width={104} />
      </View>
      <Text role="heading" variant="heading" align="center" style={styles.title}>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="onSurfaceVariant" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  illustration: {
    width: 136,
    height: 136,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    paddingBottom: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.accentContainer,
  },
  title: { alignSelf: 'stretch' },
  message: { width: '100%', maxWidth: 320 },
  actions: { gap: spacing.sm, marginTop: spacing.md },
}));
