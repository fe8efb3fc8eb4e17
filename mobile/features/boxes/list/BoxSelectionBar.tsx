import type { Box, Room } from '@boxturtle/domain';
import { useState, type ReactElement } from 'react';
import { Button, IconButton, ListRow, RowGroup, SelectionBar, Sheet } from '../../../shared/ui';
import { useStackNavigation } from '../../common/routes';
import { useCurrentMove } from '../../moves/MoveSelectionProvider';
import { ROOM_TYPE_ICONS } from '../../rooms/roomTypeIcons';
import { useRooms } from '../../rooms/useRooms';
import { formatBoxes, useBoxActions } from '../useBoxActions';

interface BoxSelectionBarProps {
  /** The selected boxes. */
  boxes: Box[];
  onEnd: () => void;
}

export function BoxSelectionBar({ boxes, onEnd }: BoxSelectionBarProps): ReactElement {
  const navigation = useStackNavigation();
  const rooms = useRooms(useCurrentMove().id);
  const actions = useBoxActions();
  const [isRoomSheetOpen, setIsRoomSheetOpen] = useState(false);
  const isEmpty = boxes.length === 0;

  const openLabels = (): void =>
    navigation.navigate('Labels', { boxIds: boxes.map(({ id }) => id) });
  const deleteBoxes = async (): Promise<void> => {
    if (await actions.deleteBoxes(boxes)) onEnd();
  };
  const changeRoom = async (room: Room): Promise<void> => {
    setIsRoomSheetOpen(false);
    if (await actions.changeRoom(boxes, room)) onEnd();
  };

  return (
    <SelectionBar selectedCount={boxes.length} onCancel={onEnd}>
      <IconButton icon="trash-2" label="Delete boxes" disabled={isEmpty} onPress={deleteBoxes} />
      <IconButton icon="printer" label="Print labels" disabled={isEmpty} onPress={openLabels} />
      <Button
        label="Change room"
        size="compact"
        disabled={isEmpty}
        onPress={() => setIsRoomSheetOpen(true)}
      />
      <Sheet
        title={`Send ${formatBoxes(boxes)} to`}
        isOpen={isRoomSheetOpen}
        onClose={() => setIsRoomSheetOpen(false)}
      >
        <RowGroup>
          {rooms.map((room) => (
            <ListRow
              key={room.id}
              title={room.name}
              icon={ROOM_TYPE_ICONS[room.roomType]}
              tint={room.color}
              trailing={null}
              onPress={() => changeRoom(room)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </SelectionBar>
  );
}
