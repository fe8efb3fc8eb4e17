import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radii, useColors, type Tint } from '../theme';

export function ColorDot({ tint, size = 8 }: { tint: Tint; size?: number }): ReactElement {
  const colors = useColors();
  return (
    <View
      style={{ width: size, height: size, borderRadius: radii.full, backgroundColor: colors[tint] }}
    />
  );
}
