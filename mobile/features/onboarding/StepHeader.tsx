import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Mascot } from '../../shared/artwork/Mascot';
import { createThemedStyles, GUTTER, radii, spacing } from '../../shared/theme';
import { Icon, IconButton } from '../../shared/ui';

interface StepHeaderProps {
  /** Starts at 1. */
  stepNumber: number;
  stepCount: number;
  onBack: () => void;
}

const TRACK_HEIGHT = 6;

export function StepHeader({ stepNumber, stepCount, onBack }: StepHeaderProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const percent = (stepNumber * 100) / stepCount;
  const fillStyle = useAnimatedStyle(() => ({ width: withTiming(`${percent}%`) }));
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.md }]}>
      <IconButton icon="arrow-left" label="Back" onPress={onBack} />
      <View
        accessible
        role="progressbar"
        aria-label={`Step ${stepNumber} of ${stepCount}`}
        aria-valuemin={0}
        aria-valuemax={stepCount}
        aria-valuenow={stepNumber}
        style={styles.progress}
      >
        <View style={styles.track}>
          <Animated.View style={[styles.fill, fillStyle]}>
            <View style={styles.mascot}>
              <Mascot width={46} />
            </View>
          </Animated.View>
        </View>
        <Icon name="home" size={26} color="accent" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    gap: spacing.lg,
    paddingHorizontal: GUTTER,
    paddingBottom: spacing.md,
  },
  progress: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.xs,
    paddingBottom: spacing.xs,
  },
  track: {
    flex: 1,
    height: TRACK_HEIGHT,
    borderRadius: radii.full,
    backgroundColor: colors.outline,
  },
  fill: { height: TRACK_HEIGHT, borderRadius: radii.full, backgroundColor: colors.accent },
  mascot: { position: 'absolute', right: 0, bottom: TRACK_HEIGHT - 2 },
}));
