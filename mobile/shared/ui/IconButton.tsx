import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, MIN_TOUCH_SIZE, radii } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  variant?: 'outlined' | 'filled' | 'plain';
  isLocked?: boolean;
}

const ICON_COLORS = {
  outlined: 'onSurface',
  filled: 'onAccent',
  plain: 'onSurfaceVariant',
} as const;

export function IconButton({
  icon,
  label,
  variant = 'outlined',
  isLocked = false,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={isLocked ? `${label}, locked` : label}
      {...props}
      style={[styles.button, variant !== 'plain' && styles[variant], style]}
    >
      <Icon name={icon} color={ICON_COLORS[variant]} />
      {isLocked && (
        <View style={styles.lock}>
          <Icon name="lock" size={10} color="warning" />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.outline },
  filled: { backgroundColor: colors.accent },
  lock: {
    position: 'absolute',
    top: -4,
    right: -4,
    padding: 4,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.background,
    backgroundColor: colors.orangeContainer,
  },
}));
