import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import {
  createThemedStyles,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  useColors,
  type ColorName,
} from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'onSurface',
  tonal: 'accent',
  text: 'accent',
  danger: 'danger',
} satisfies Record<string, ColorName>;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof LABEL_COLORS;
  size?: 'regular' | 'compact';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  onPress,
  style,
  ...props
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      {...props}
      onPress={isLoading ? undefined : onPress}
      style={[styles.button, styles[size], styles[variant], style]}
    >
      {isLoading && <ActivityIndicator color={colors[color]} aria-hidden />}
      {!isLoading && icon && <Icon name={icon} size={size === 'regular' ? 18 : 16} color={color} />}
      <Text
        variant={size === 'regular' ? 'rowTitle' : 'label'}
        weight="semibold"
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
  },
  regular: { minHeight: 52, paddingHorizontal: spacing.xl },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.outline },
  tonal: { backgroundColor: colors.accentContainer },
  text: { paddingHorizontal: spacing.sm },
  danger: { backgroundColor: colors.redContainer },
  label: { flexShrink: 1 },
}));
