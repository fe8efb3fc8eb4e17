import type { RoomValues } from '@boxturtle/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../shared/theme';
import { IconButton, ListRow } from '../../shared/ui';
import { ROOM_TYPE_ICONS } from './roomTypeIcons';

interface RoomRowProps {
  room: RoomValues;
  subtitle?: string;
  onEdit: () => void;
  onDelete: () => void;
}

export function RoomRow({ room, subtitle, onEdit, onDelete }: RoomRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <ListRow
        icon={ROOM_TYPE_ICONS[room.roomType]}
        tint={room.color}
        title={room.name}
        subtitle={subtitle}
        trailing={null}
        accessibilityHint="Edits the room"
        onPress={onEdit}
        style={styles.details}
      />
      <IconButton icon="trash-2" label={`Delete ${room.name}`} variant="plain" onPress={onDelete} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  details: { flex: 1 },
});
