import { ROOM_COLORS, type RoomColor } from '@boxturtle/domain';
import upperFirst from 'lodash/upperFirst';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../shared/theme';
import { ColorDot, Icon, Section, Touchable } from '../../shared/ui';

interface RoomColorFieldProps {
  value: RoomColor;
  onChange: (color: RoomColor) => void;
}

export function RoomColorField({ value, onChange }: RoomColorFieldProps): ReactElement {
  return (
    <Section label="Color">
      <View role="radiogroup" aria-label="Color" style={styles.options}>
        {ROOM_COLORS.map((color) => (
          <Touchable
            key={color}
            role="radio"
            aria-label={upperFirst(color)}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={styles.option}
          >
            <ColorDot tint={color} size={34} />
            {color === value && (
              <View style={styles.checkIcon}>
                <Icon name="check" size={18} color="onAccent" />
              </View>
            )}
          </Touchable>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap' },
  option: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checkIcon: { position: 'absolute' },
});
