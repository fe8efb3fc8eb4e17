import type { MoveOptions, RoomValues } from '@boxturtle/domain';
import without from 'lodash/without';
import { useState, type ReactElement } from 'react';
import { ListRow, RowGroup, Section } from '../../shared/ui';
import { CurrencyRow } from '../moves/fields/CurrencyRow';
import { RoomFormSheet } from '../rooms/RoomFormSheet';
import { RoomRow } from '../rooms/RoomRow';

type RoomsStepValues = Pick<MoveOptions, 'rooms' | 'currency'>;

interface RoomsStepProps extends RoomsStepValues {
  onChange: (changedValues: Partial<RoomsStepValues>) => void;
}

export function RoomsStep({ rooms, currency, onChange }: RoomsStepProps): ReactElement {
  const [sheet, setSheet] = useState<{ room?: RoomValues } | null>(null);
  const editedRoom = sheet?.room;

  const saveRoom = (values: RoomValues): void => {
    const updatedRooms = editedRoom
      ? rooms.map((room) => (room === editedRoom ? values : room))
      : [...rooms, values];
    onChange({ rooms: updatedRooms });
    setSheet(null);
  };

  return (
    <>
      <RowGroup>
        <CurrencyRow value={currency} onChange={(code) => onChange({ currency: code })} />
      </RowGroup>
      <Section label="Rooms to pack">
        <RowGroup>
          {rooms.map((room) => (
            <RoomRow
              key={room.name}
              room={room}
              subtitle={room.isOrigin ? undefined : 'Only in your new home'}
              onEdit={() => setSheet({ room })}
              onDelete={() => onChange({ rooms: without(rooms, room) })}
            />
          ))}
          <ListRow
            icon="plus"
            tint="gray"
            title="Add a room"
            trailing={null}
            onPress={() => setSheet({})}
          />
        </RowGroup>
      </Section>
      {sheet && (
        <RoomFormSheet
          room={editedRoom}
          otherRooms={rooms.filter((room) => room !== editedRoom)}
          isOrigin
          onSubmit={saveRoom}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
