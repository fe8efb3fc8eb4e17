import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useDoubleTapGuard } from '../hooks/useDoubleTapGuard';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const ReanimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESS_SPRING = { duration: 150, dampingRatio: 1 };

/** The base of every control: it shrinks and dims while pressed. */
export function Touchable({ style, onPress, ...props }: TouchableProps): ReactElement {
  const tapHandlers = useDoubleTapGuard(onPress);
  const pressProgress = useSharedValue(0);
  const restingOpacity = props.disabled ? 0.5 : 1;
  const pressStyle = useAnimatedStyle(() => ({
    opacity: restingOpacity - 0.2 * pressProgress.get(),
    transform: [{ scale: 1 - 0.03 * pressProgress.get() }],
  }));

  return (
    <ReanimatedPressable
      role="button"
      {...props}
      onPress={tapHandlers.onPress}
      onPressIn={(event) => {
        tapHandlers.onPressIn(event);
        pressProgress.set(withSpring(1, PRESS_SPRING));
      }}
      onPressOut={() => pressProgress.set(withSpring(0, PRESS_SPRING))}
      style={[style, pressStyle]}
    />
  );
}
