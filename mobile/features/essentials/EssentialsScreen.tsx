import { generateEssentials, type EssentialCategory, type EssentialItem } from '@boxturtle/domain';
import { useState, type ReactElement } from 'react';
import { createId } from '../../services/ids/createId';
import { IconButton } from '../../shared/ui';
import { useAllRecords } from '../common/useRecords';
import { TabScreenLayout } from '../home/TabScreenLayout';
import { useCurrentMove } from '../moves/MoveSelectionProvider';
import { usePremiumGuard } from '../premium/usePremiumGuard';
import { EssentialFormSheet } from './EssentialFormSheet';
import { EssentialList } from './EssentialList';
import { useEssentialActions } from './useEssentialActions';

function createBlankItem(moveId: string, category: EssentialCategory = 'personal'): EssentialItem {
  return { id: createId(), moveId, defaultKey: null, category, name: '', packed: false };
}

export function EssentialsScreen(): ReactElement {
  const move = useCurrentMove();
  const records = useAllRecords('essentialItem');
  const items = generateEssentials(move, records);
  const actions = useEssentialActions(items);
  const { requireEditableMove } = usePremiumGuard();
  const [newItem, setNewItem] = useState<EssentialItem | null>(null);
  const [editedItem, setEditedItem] = useState<EssentialItem | null>(null);
  const [addedItemId, setAddedItemId] = useState<string | null>(null);

  const addItem = (category?: EssentialCategory): void =>
    requireEditableMove(() => setNewItem(createBlankItem(move.id, category)));
  const editItem = (item: EssentialItem): void => requireEditableMove(() => setEditedItem(item));

  return (
    <TabScreenLayout
      title="Essentials"
      subtitle="For moving day and the first night"
      actions={
        <IconButton icon="plus" label="Add item" variant="filled" onPress={() => addItem()} />
      }
    >
      <EssentialList
        items={items}
        actions={actions}
        addedItemId={addedItemId}
        onAdd={addItem}
        onEdit={editItem}
      />
      {newItem && (
        <EssentialFormSheet
          title="New item"
          item={newItem}
          onSaved={() => setAddedItemId(newItem.id)}
          onClose={() => setNewItem(null)}
        />
      )}
      {editedItem && (
        <EssentialFormSheet
          title="Edit item"
          item={editedItem}
          onDelete={actions.deleteItem}
          onClose={() => setEditedItem(null)}
        />
      )}
    </TabScreenLayout>
  );
}
