import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii } from '../../../shared/theme';
import { Icon, Text, Touchable, type IconName, type TouchableProps } from '../../../shared/ui';

interface CameraButtonProps extends Pick<TouchableProps, 'onPress' | 'disabled'> {
  icon: IconName;
  label: string;
  /** When set, the button is a switch. */
  isOn?: boolean;
}

export function CameraButton({ icon, label, isOn, ...props }: CameraButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      {...props}
      style={styles.button}
    >
      <View style={[styles.circle, isOn && styles.activeCircle]}>
        <Icon name={icon} size={22} color={isOn ? 'mediaBackground' : 'onMedia'} />
      </View>
      <Text variant="small" color="onMedia" align="center" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { width: 88, alignItems: 'center', gap: 6 },
  circle: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.surfaceVariant,
  },
  activeCircle: { backgroundColor: colors.onMedia },
}));
