import { BOX_STATUSES, listBoxRooms, type BoxDetails } from '@boxturtle/domain';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, spacing } from '../../shared/theme';
import { Text } from '../../shared/ui';
import { RoomFilter } from '../rooms/RoomFilter';
import { BoardColumn } from './BoardColumn';
import { BoardTabs } from './BoardTabs';
import { UnloadingSummary } from './UnloadingSummary';
import { useBoardActions } from './useBoardActions';
import { COLUMN_GAP, useColumnPaging } from './useColumnPaging';

/** `boxes` must not be empty. The board opens at the first column that has a box. */
export function Board({ boxes }: { boxes: BoxDetails[] }): ReactElement {
  const insets = useSafeAreaInsets();
  const actions = useBoardActions();
  const [selectedRoomId, setSelectedRoomId] = useState<string | null>(null);

  const rooms = listBoxRooms(boxes);
  // Sync can remove the selected room's last box, and with it the room's chip.
  const roomId = rooms.some(({ id }) => id === selectedRoomId) ? selectedRoomId : null;
  const roomBoxes = roomId === null ? boxes : boxes.filter((box) => box.roomId === roomId);
  const columns = BOX_STATUSES.map((status) => ({
    status,
    boxes: roomBoxes.filter((box) => box.status === status),
  }));
  const { columnWidth, visibleIndex, scrollToColumn, scrollViewProps } = useColumnPaging(
    columns.findIndex((column) => column.boxes.length > 0),
  );

  return (
    <View style={[styles.board, { paddingBottom: insets.bottom + spacing.md }]}>
      <BoardTabs columns={columns} selectedIndex={visibleIndex} onSelect={scrollToColumn} />
      {rooms.length > 1 && (
        <RoomFilter rooms={rooms} selectedRoomId={roomId} onChange={setSelectedRoomId} />
      )}
      <Text
        variant="detail"
        color="onSurfaceVariant"
        maxFontSizeMultiplier={1.3}
        style={styles.hint}
      >
        Tap a box to move it on. Hold to move it back.
      </Text>
      <ScrollView
        {...scrollViewProps}
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.board}
        contentContainerStyle={styles.columns}
      >
        {columns.map((column, index) => (
          <BoardColumn
            key={column.status}
            {...column}
            width={columnWidth}
            isOnScreen={Math.abs(index - visibleIndex) <= 1}
            actions={actions}
          />
        ))}
      </ScrollView>
      <UnloadingSummary boxes={boxes} />
    </View>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1 },
  hint: { paddingHorizontal: GUTTER, paddingTop: spacing.xs, paddingBottom: spacing.md },
  columns: { gap: COLUMN_GAP, paddingHorizontal: GUTTER },
});
