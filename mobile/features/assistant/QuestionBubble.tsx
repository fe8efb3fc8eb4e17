import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../../shared/theme';
import { Button, Text } from '../../shared/ui';

interface QuestionBubbleProps {
  text: string;
  hasFailed: boolean;
  canRetry: boolean;
  onRetry: () => void;
}

export function QuestionBubble({
  text,
  hasFailed,
  canRetry,
  onRetry,
}: QuestionBubbleProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.bubble}>
        <Text selectable color="onAccent">
          {text}
        </Text>
      </View>
      {hasFailed && (
        <View style={styles.failure}>
          <Text variant="detail" color="danger" style={styles.failureText}>
            That didn’t go through
          </Text>
          <Button
            label="Retry"
            icon="rotate-cw"
            variant="text"
            size="compact"
            disabled={!canRetry}
            onPress={onRetry}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { alignItems: 'flex-end', paddingVertical: spacing.sm },
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.panel,
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.accent,
  },
  failure: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  failureText: { flexShrink: 1 },
}));
