import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { createThemedStyles, FADE_DURATION_MS, GUTTER, MIN_TOUCH_SIZE, spacing } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const MARK_SIZE = 24;

interface CheckMarkProps {
  isChecked: boolean;
  /** A circle means done; a square means selected. */
  shape?: 'circle' | 'square';
}

/** The visual part of a checkbox, for a row that is itself the control. */
export function CheckMark({ isChecked, shape = 'circle' }: CheckMarkProps): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <View style={styles.mark}>
      <View style={[styles.outline, styles[shape]]} />
      <Animated.View
        style={[
          styles.fill,
          styles[shape],
          {
            opacity: isChecked ? 1 : 0,
            transform: [{ scale: isChecked ? 1 : 0.4 }],
            transitionProperty: 'transform',
            transitionTimingFunction: 'ease-out',
            transitionDuration: isMotionReduced ? 0 : FADE_DURATION_MS,
          },
        ]}
      >
        <Icon name="check" size={15} color="onAccent" />
      </Animated.View>
    </View>
  );
}

interface CheckboxProps extends CheckMarkProps {
  /** Read by screen readers. */
  label: string;
  onChange: (isChecked: boolean) => void;
}

/** Leads a full-width row; its touch target includes the gutter and the row's whole height. */
export function Checkbox({ label, isChecked, shape, onChange }: CheckboxProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.touchTarget}
    >
      <CheckMark isChecked={isChecked} shape={shape} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: {
    minHeight: MIN_TOUCH_SIZE,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingLeft: GUTTER,
    paddingRight: spacing.md,
  },
  mark: { width: MARK_SIZE, height: MARK_SIZE },
  outline: { flex: 1, borderWidth: 1.5, borderColor: colors.controlOutline },
  fill: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
  circle: { borderRadius: MARK_SIZE / 2 },
  square: { borderRadius: 6 },
}));
