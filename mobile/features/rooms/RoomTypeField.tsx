import { ROOM_TYPE_LABELS, ROOM_TYPES, type RoomType } from '@boxturtle/domain';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { spacing } from '../../shared/theme';
import { Chip, ChipGroup, Icon, ListRow } from '../../shared/ui';
import { ROOM_TYPE_ICONS } from './roomTypeIcons';

interface RoomTypeFieldProps {
  value: RoomType;
  onChange: (roomType: RoomType) => void;
}

/** A row that expands to show one chip per room type. */
export function RoomTypeField({ value, onChange }: RoomTypeFieldProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);

  const toggleOptions = (): void => {
    Keyboard.dismiss();
    setIsExpanded(!isExpanded);
  };
  const selectRoomType = (roomType: RoomType): void => {
    onChange(roomType);
    setIsExpanded(false);
  };

  return (
    <View>
      <ListRow
        icon={ROOM_TYPE_ICONS[value]}
        tint="blue"
        title="Type"
        value={ROOM_TYPE_LABELS[value]}
        aria-expanded={isExpanded}
        trailing={
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            size={18}
            color="onSurfaceVariant"
          />
        }
        onPress={toggleOptions}
      />
      {isExpanded && (
        <View style={styles.options}>
          <ChipGroup>
            {ROOM_TYPES.map((roomType) => (
              <Chip
                key={roomType}
                label={ROOM_TYPE_LABELS[roomType]}
                isSelected={roomType === value}
                onPress={() => selectRoomType(roomType)}
              />
            ))}
          </ChipGroup>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { paddingBottom: spacing.md },
});
