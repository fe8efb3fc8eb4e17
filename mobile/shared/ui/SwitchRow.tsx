import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createThemedStyles, FADE_DURATION_MS, radii } from '../theme';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Omit<ListRowProps, 'trailing' | 'value' | 'onPress'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

const THUMB_TRAVEL = 20;

/** The whole row is the switch. */
export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: FADE_DURATION_MS }) },
    ],
  }));
  return (
    <ListRow
      {...props}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbStyle]} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { width: 50, padding: 4, borderRadius: radii.full, backgroundColor: colors.outline },
  trackOn: { backgroundColor: colors.accent },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radii.full,
    backgroundColor: colors.controlOutline,
  },
  thumbOn: { backgroundColor: colors.onAccent },
}));
