import {
  countPackedItems,
  ESSENTIAL_CATEGORIES,
  type EssentialCategory,
  type EssentialItem,
} from '@boxturtle/domain';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, MessageView, TOAST_CLEARANCE } from '../../shared/ui';
import { EssentialCategoryHeading } from './EssentialCategoryHeading';
import { EssentialRow } from './EssentialRow';
import { EssentialsSummary } from './EssentialsSummary';
import type { EssentialActions } from './useEssentialActions';

type ListEntry =
  | { type: 'heading'; key: EssentialCategory; items: EssentialItem[] }
  | { type: 'item'; key: string; item: EssentialItem };

function buildListEntries(allItems: EssentialItem[]): ListEntry[] {
  return ESSENTIAL_CATEGORIES.flatMap((category): ListEntry[] => {
    const items = allItems.filter((item) => item.category === category);
    if (items.length === 0) return [];
    const itemEntries = items.map((item): ListEntry => ({ type: 'item', key: item.id, item }));
    return [{ type: 'heading', key: category, items }, ...itemEntries];
  });
}

interface EssentialListProps {
  items: EssentialItem[];
  actions: EssentialActions;
  /** The list scrolls to this item each time the value changes. */
  addedItemId: string | null;
  onAdd: (category?: EssentialCategory) => void;
  onEdit: (item: EssentialItem) => void;
}

export function EssentialList({
  items,
  actions,
  addedItemId,
  onAdd,
  onEdit,
}: EssentialListProps): ReactElement {
  const entries = buildListEntries(items);
  const listRef = useRef<FlashListRef<ListEntry>>(null);
  useScrollToTop(listRef);

  const scrollToItem = useEffectEvent((itemId: string | null) => {
    const index = entries.findIndex(({ key }) => key === itemId);
    if (index >= 0)
      void listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: true });
  });
  useEffect(() => scrollToItem(addedItemId), [addedItemId]);

  const renderEntry = ({ item: entry }: { item: ListEntry }): ReactElement =>
    entry.type === 'item' ? (
      <EssentialRow item={entry.item} actions={actions} onEdit={onEdit} />
    ) : (
      <EssentialCategoryHeading
        category={entry.key}
        packedCount={countPackedItems(entry.items)}
        itemCount={entry.items.length}
        onAdd={onAdd}
      />
    );

  return (
    <FlashList
      ref={listRef}
      data={entries}
      renderItem={renderEntry}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.type}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <EssentialsSummary packedCount={countPackedItems(items)} itemCount={items.length} />
      }
      ListEmptyComponent={
        <MessageView
          title="Your list is empty"
          message="Add what you’ll want within reach before the boxes are open."
        >
          <Button label="Add an item" icon="plus" onPress={() => onAdd()} />
        </MessageView>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: TOAST_CLEARANCE },
});
