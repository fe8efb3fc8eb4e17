import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GUTTER, MIN_TOUCH_SIZE, radii, spacing, useColors } from '../../../shared/theme';
import { Icon, Span, Text, Touchable, type IconTileProps } from '../../../shared/ui';

interface GroupToggleProps extends IconTileProps {
  title: string;
  summary: string;
  isExpanded: boolean;
  onPress: () => void;
}

/** The header of a group of tasks that expands and collapses. */
export function GroupToggle({
  title,
  summary,
  icon,
  tint,
  isExpanded,
  onPress,
}: GroupToggleProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      aria-label={`${title}, ${summary}`}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={[styles.toggle, { backgroundColor: colors[`${tint}Container`] }]}
    >
      <Icon name={icon} size={18} color={tint} />
      <Text variant="detail" color={tint} style={styles.text}>
        <Span weight="semibold" style={styles.title}>
          {title}
        </Span>
        {` · ${summary}`}
      </Text>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color={tint} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: GUTTER,
    marginTop: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  text: { flex: 1 },
  title: { fontSize: 16 },
});
