import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useColors, type Tint } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface TagProps {
  label: string;
  tint: Tint;
  icon?: IconName;
}

export function Tag({ label, tint, icon }: TagProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.tag, { backgroundColor: colors[`${tint}Container`] }]}>
      {icon && <Icon name={icon} size={12} color={tint} />}
      <Text variant="small" weight="semibold" color={tint} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.tag,
  },
});
