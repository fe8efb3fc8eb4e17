import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radii, spacing, useColors, type Tint } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BannerProps extends PropsWithChildren {
  title: string;
  message?: string;
  icon: IconName;
  tint: Tint;
  style?: ViewProps['style'];
}

/** A tinted notice. `children`, usually compact buttons, render below the text. */
export function Banner({ title, message, icon, tint, style, children }: BannerProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.banner, { backgroundColor: colors[`${tint}Container`] }, style]}>
      <Icon name={icon} color={tint} />
      <View style={styles.body}>
        <Text variant="rowTitle" color={tint}>
          {title}
        </Text>
        {message !== undefined && <Text variant="detail">{message}</Text>}
        {children ? <View style={styles.actions}>{children}</View> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  body: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
});
