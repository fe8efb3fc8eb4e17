import type { BoxRoom } from '@boxturtle/domain';
import type { ReactElement } from 'react';
import { Chip, ChipScroller } from '../../shared/ui';

interface RoomFilterProps {
  rooms: BoxRoom[];
  /** Null selects all rooms. */
  roomId: string | null;
  onChange: (roomId: string | null) => void;
}

export function RoomFilter({ rooms, roomId, onChange }: RoomFilterProps): ReactElement {
  return (
    <ChipScroller>
      <Chip label="All rooms" isSelected={roomId === null} onPress={() => onChange(null)} />
      {rooms.map((room) => (
        <Chip
          key={room.id}
          label={room.name}
          dotTint={room.color}
          isSelected={room.id === roomId}
          onPress={() => onChange(room.id)}
        />
      ))}
    </ChipScroller>
  );
}
