import type { Room } from '@boxturtle/domain';
import type { ReactElement } from 'react';
import { Chip, ChipScroller } from '../../shared/ui';

interface RoomFilterProps {
  rooms: Pick<Room, 'id' | 'name' | 'color'>[];
  /** Null selects all rooms. */
  selectedRoomId: string | null;
  onChange: (roomId: string | null) => void;
}

/** Spans the screen's width and adds the gutter itself. */
export function RoomFilter({ rooms, selectedRoomId, onChange }: RoomFilterProps): ReactElement {
  return (
    <ChipScroller>
      <Chip label="All rooms" isSelected={selectedRoomId === null} onPress={() => onChange(null)} />
      {rooms.map((room) => (
        <Chip
          key={room.id}
          label={room.name}
          dotTint={room.color}
          isSelected={room.id === selectedRoomId}
          onPress={() => onChange(room.id)}
        />
      ))}
    </ChipScroller>
  );
}
