import { type Room } from '@boxturtle/domain';
import type { ReactElement } from 'react';
import { ListRow, RowGroup, Sheet, Text } from '../../shared/ui';
import { ROOM_TYPE_ICONS } from './roomTypeIcons';

interface RoomDeletionSheetProps {
  room: Room;
  boxCount: number;
  otherRooms: Room[];
  onSelectRoom: (destinationRoomId: string) => void;
  onAddRoom: () => void;
  onClose: () => void;
}

/** Asks for the destination of the boxes of `room` before it is deleted. */
export function RoomDeletionSheet({
  room,
  boxCount,
  otherRooms,
  onSelectRoom,
  onAddRoom,
  onClose,
}: RoomDeletionSheetProps): ReactElement {
  return (
    <Sheet
      isOpen
      title={`Where should its ${boxCount === 1 ? 'box' : `${boxCount} boxes`} go?`}
      onClose={onClose}
    >
      <Text color="onSurfaceVariant">
        Every box needs a room. Pick a new one, and we’ll delete {room.name}.
      </Text>
      <RowGroup>
        {otherRooms.map(({ id, name, color, roomType }) => (
          <ListRow
            key={id}
            icon={ROOM_TYPE_ICONS[roomType]}
            tint={color}
            title={name}
            aria-label={`Move to ${name}`}
            onPress={() => onSelectRoom(id)}
          />
        ))}
        <ListRow icon="plus" tint="gray" title="A new room" onPress={onAddRoom} />
      </RowGroup>
    </Sheet>
  );
}
