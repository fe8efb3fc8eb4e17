import { formatCount, type Room } from '@boxturtle/domain';
import { useState, type ReactElement } from 'react';
import { deleteRoom, restoreRoom } from '../../repositories/roomWrites';
import { Button, MessageView, RowGroup, ScreenLayout, Section } from '../../shared/ui';
import { useUndoableWrite } from '../common/useUndoableWrite';
import { useCurrentMove } from '../moves/MoveSelectionProvider';
import { usePremiumGuard } from '../premium/usePremiumGuard';
import { RoomDeletionSheet } from './RoomDeletionSheet';
import { RoomRow } from './RoomRow';
import { RoomSheet } from './RoomSheet';
import { useRoomsWithBoxes, type RoomWithBoxes } from './useRoomsWithBoxes';

type SheetState =
  | { kind: 'form'; room?: Room }
  | { kind: 'selectDestination' | 'createDestination'; room: RoomWithBoxes };

const SECTIONS = [
  { isOrigin: true, label: 'In your old home' },
  { isOrigin: false, label: 'Only in your new home' },
];

function formatSubtitle({ boxIds, deleted }: RoomWithBoxes): string {
  if (boxIds.length === 0) return 'No boxes';
  const boxCountText = formatCount(boxIds.length, 'box', 'boxes');
  return deleted ? `Deleted, but still has ${boxCountText}` : boxCountText;
}

export function RoomsScreen(): ReactElement {
  const rooms = useRoomsWithBoxes(useCurrentMove().id);
  const runUndoableWrite = useUndoableWrite();
  const { requireEditableMove } = usePremiumGuard();
  const [sheet, setSheet] = useState<SheetState | null>(null);

  const closeSheet = (): void => setSheet(null);
  const openForm = (room?: Room): void =>
    requireEditableMove(() => setSheet({ kind: 'form', room }));

  const deleteWithUndo = (room: RoomWithBoxes, destinationRoomId: string | null): void => {
    closeSheet();
    const deletion = { roomId: room.id, boxIds: room.boxIds, destinationRoomId };
    void runUndoableWrite({
      message: `${room.name} deleted`,
      apply: (writer) => deleteRoom(writer, deletion),
      revert: (writer) => restoreRoom(writer, deletion),
    });
  };
  const startDeletion = (room: RoomWithBoxes): void =>
    room.boxIds.length === 0
      ? deleteWithUndo(room, null)
      : requireEditableMove(() => setSheet({ kind: 'selectDestination', room }));

  return (
    <ScreenLayout
      title="Rooms"
      footer={<Button label="Add a room" icon="plus" onPress={() => openForm()} />}
    >
      {rooms?.length === 0 && (
        <MessageView
          title="No rooms yet"
          message="Add a room to get its packing task and give your boxes somewhere to go."
        />
      )}
      {SECTIONS.map(({ isOrigin, label }) => {
        const sectionRooms = rooms?.filter((room) => room.isOrigin === isOrigin) ?? [];
        if (sectionRooms.length === 0) return null;
        return (
          <Section key={label} label={label}>
            <RowGroup>
              {sectionRooms.map((room) => (
                <RoomRow
                  key={room.id}
                  room={room}
                  subtitle={formatSubtitle(room)}
                  onEdit={() => openForm(room)}
                  onDelete={() => startDeletion(room)}
                />
              ))}
            </RowGroup>
          </Section>
        );
      })}
      <RoomSheet isOpen={sheet?.kind === 'form'} room={sheet?.room} isOrigin onClose={closeSheet} />
      {sheet?.kind === 'selectDestination' && (
        <RoomDeletionSheet
          room={sheet.room}
          boxCount={sheet.room.boxIds.length}
          otherRooms={rooms?.filter(({ id, deleted }) => id !== sheet.room.id && !deleted) ?? []}
          onSelectRoom={(roomId) => deleteWithUndo(sheet.room, roomId)}
          onAddRoom={() => setSheet({ ...sheet, kind: 'createDestination' })}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'createDestination' && (
        <RoomSheet
          isOpen
          isOrigin={false}
          onSaved={(roomId) => deleteWithUndo(sheet.room, roomId)}
          onClose={closeSheet}
        />
      )}
    </ScreenLayout>
  );
}
