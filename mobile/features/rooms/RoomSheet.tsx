import { getChangedFields, type Room, type RoomValues } from '@boxturtle/domain';
import { useState, type ReactElement } from 'react';
import { createRoom } from '../../repositories/roomWrites';
import { createId } from '../../services/ids/createId';
import { useWrite } from '../common/useWrite';
import { useCurrentMove } from '../moves/MoveSelectionProvider';
import { RoomFormSheet } from './RoomFormSheet';
import { useRooms } from './useRooms';

interface OpenRoomSheetProps {
  /** The room to edit; undefined adds a room. */
  room?: Room;
  /** The initial `isOrigin` of a new room. */
  isOrigin: boolean;
  /** Called after the commit, before `onClose`. */
  onSaved?: (roomId: string) => void;
  onClose: () => void;
}

function OpenRoomSheet({ room, isOrigin, onSaved, onClose }: OpenRoomSheetProps): ReactElement {
  const moveId = useCurrentMove().id;
  const rooms = useRooms(moveId);
  const runWrite = useWrite();
  const [initialRoom] = useState(room);
  const [roomId] = useState(() => room?.id ?? createId());

  const saveRoom = async (values: RoomValues): Promise<void> => {
    const isSaved = await runWrite((writer) =>
      initialRoom
        ? writer.updateRecord('room', roomId, getChangedFields(initialRoom, values))
        : createRoom(writer, roomId, moveId, values),
    );
    if (!isSaved) return;
    onSaved?.(roomId);
    onClose();
  };

  return (
    <RoomFormSheet
      isOrigin={isOrigin}
      room={initialRoom}
      otherRooms={rooms.filter(({ id }) => id !== roomId)}
      onSubmit={saveRoom}
      onClose={onClose}
    />
  );
}

/** Adds or edits a room of the current move. */
export function RoomSheet({
  isOpen,
  ...props
}: OpenRoomSheetProps & { isOpen: boolean }): ReactElement | null {
  return isOpen ? <OpenRoomSheet {...props} /> : null;
}
