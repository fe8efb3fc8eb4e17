import clamp from 'lodash/clamp';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, useColors, type Tint } from '../theme';

interface ProgressMeterProps {
  /** Read by screen readers. */
  label: string;
  percent: number;
  tint?: Tint;
}

export function ProgressMeter({
  label,
  percent,
  tint = 'green',
}: ProgressMeterProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const clampedPercent = clamp(Math.floor(percent), 0, 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={clampedPercent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${clampedPercent}%`, backgroundColor: colors[tint] }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: 10,
    borderRadius: radii.full,
    overflow: 'hidden',
    backgroundColor: colors.grayContainer,
  },
  fill: { flex: 1, borderRadius: radii.full },
}));
