import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing, type Tint } from '../theme';
import { ColorDot } from './ColorDot';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  /** When set, the chip is a radio button; otherwise it is a plain button. */
  isSelected?: boolean;
  icon?: IconName;
  dotTint?: Tint;
}

export function Chip({ label, isSelected, icon, dotTint, ...props }: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'onSurface';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={label}
      {...props}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {dotTint && <ColorDot tint={dotTint} />}
        {icon && <Icon name={icon} size={15} color={color} />}
        <Text variant="label" color={color} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', paddingVertical: spacing.xs },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentContainer },
  label: { flexShrink: 1 },
}));
