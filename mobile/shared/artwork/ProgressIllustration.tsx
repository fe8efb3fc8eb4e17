import { useId, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { SCENE_COLORS, spacing, useResolvedColorScheme } from '../theme';
import { Landscape, LANDSCAPE_WIDTH, type LandscapeDetails } from './Landscape';
import { Mascot } from './Mascot';

interface ProgressIllustrationProps extends PropsWithChildren<LandscapeDetails> {
  width: number;
  percentDone: number;
}

// In units of the landscape's viewBox.
const MASCOT_WIDTH = 66;
const MASCOT_START_X = 10;
const MASCOT_END_X = 252;
const MASCOT_BOTTOM = 27;
const GROUND_HEIGHT = 88;

function Sky(): ReactElement {
  const scene = SCENE_COLORS[useResolvedColorScheme()];
  const gradientId = useId();
  return (
    <View style={styles.sky}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none" aria-hidden>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={scene.skyTop} />
            <Stop offset={0.8} stopColor={scene.skyBottom} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

/** The scene with the mascot at `percentDone` of its path. The sky grows to fit `children`. */
export function ProgressIllustration({
  width,
  percentDone,
  children,
  ...details
}: ProgressIllustrationProps): ReactElement {
  const scale = width / LANDSCAPE_WIDTH;
  const mascotX = scale * (MASCOT_START_X + ((MASCOT_END_X - MASCOT_START_X) * percentDone) / 100);
  const mascotStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(mascotX, { duration: 500 }) }],
  }));

  return (
    <View style={{ width, paddingBottom: GROUND_HEIGHT * scale }}>
      <Sky />
      <View style={styles.layer}>
        <Landscape width={width} {...details} />
      </View>
      <Animated.View style={[styles.layer, { bottom: MASCOT_BOTTOM * scale }, mascotStyle]}>
        <Mascot width={MASCOT_WIDTH * scale} />
      </Animated.View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { position: 'absolute', top: 0, left: 0, right: 0, bottom: spacing.md },
  layer: { position: 'absolute', left: 0, bottom: 0 },
});
