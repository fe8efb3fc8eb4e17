import { listBoxRooms, type BoxDetails } from '@boxturtle/domain';
import { FlashList } from '@shopify/flash-list';
import union from 'lodash/union';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSelection } from '../../../shared/hooks/useSelection';
import { GUTTER, spacing } from '../../../shared/theme';
import { SearchField, TOAST_CLEARANCE } from '../../../shared/ui';
import { RoomFilter } from '../../rooms/RoomFilter';
import { BoxListToolbar } from './BoxListToolbar';
import { BoxRow } from './BoxRow';
import { BoxSelectionBar } from './BoxSelectionBar';
import { NoResultsMessage } from './NoResultsMessage';
import type { BoxFilter } from './useBoxFilter';
import { useBoxListItems, type BoxListItem } from './useBoxListItems';
import { useBoxListScroll } from './useBoxListScroll';

interface BoxListProps {
  moveId: string;
  boxes: BoxDetails[];
  filter: BoxFilter;
}

/** Points of off-screen rows to keep mounted; each of them renders again on every keystroke. */
const DRAW_DISTANCE = 150;

export function BoxList({ moveId, boxes, filter }: BoxListProps): ReactElement {
  const { query, setQuery, room, setRoomId } = filter;
  const { items, resultQuery, loadNextPage } = useBoxListItems(moveId, boxes, filter);
  const { selectedIds, toggleId, selectIds, endSelection } = useSelection();
  const roomId = room?.id ?? null;
  const listRef = useBoxListScroll(`${roomId}:${resultQuery}`, boxes.at(-1)?.number ?? 0);
  const selectedIdSet = selectedIds && new Set(selectedIds);

  const selectListedBoxes = (): void => {
    const listedIds = items.map(({ box }) => box.id);
    selectIds(union(selectedIds, listedIds));
  };

  const renderItem = ({ item }: { item: BoxListItem }): ReactElement => (
    <BoxRow
      box={item.box}
      match={item.match}
      query={resultQuery}
      isSelected={selectedIdSet?.has(item.box.id)}
      onSelectionToggle={toggleId}
    />
  );

  return (
    <>
      <SearchField
        label="Search boxes"
        placeholder="Which box has the…"
        value={query}
        onChangeText={setQuery}
        style={styles.searchField}
      />
      <RoomFilter rooms={listBoxRooms(boxes)} selectedRoomId={roomId} onChange={setRoomId} />
      <FlashList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        drawDistance={DRAW_DISTANCE}
        onEndReached={loadNextPage}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.listContent}
        ListHeaderComponent={
          resultQuery === '' ? (
            <BoxListToolbar
              isSelecting={selectedIds !== null}
              onSelectionStart={() => selectIds([])}
              onSelectAll={selectListedBoxes}
            />
          ) : null
        }
        ListEmptyComponent={
          resultQuery === '' ? null : (
            <NoResultsMessage
              query={resultQuery}
              roomName={room?.name}
              onRoomClear={() => setRoomId(null)}
            />
          )
        }
      />
      {selectedIdSet && (
        <BoxSelectionBar
          boxes={boxes.filter(({ id }) => selectedIdSet.has(id))}
          onEnd={endSelection}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  searchField: { marginHorizontal: GUTTER, marginBottom: spacing.sm },
  listContent: { paddingBottom: TOAST_CLEARANCE },
});
