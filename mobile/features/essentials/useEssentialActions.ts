import { getPackingCompletionMessage, type EssentialItem } from '@boxturtle/domain';
import useLatestCallback from 'use-latest-callback';
import { deleteEssentialItem, saveEssentialItem } from '../../repositories/essentialWrites';
import { useShowToast } from '../../shared/ui';
import { useServices } from '../common/useServices';
import { useUndoableWrite } from '../common/useUndoableWrite';
import { useWrite } from '../common/useWrite';

/** Each action resolves to whether it was saved. */
export interface EssentialActions {
  setItemPacked: (item: EssentialItem, packed: boolean) => Promise<boolean>;
  deleteItem: (item: EssentialItem) => Promise<boolean>;
}

/** The result keeps its identity when `items` change, so memoized rows do not render again. */
export function useEssentialActions(items: EssentialItem[]): EssentialActions {
  const { device } = useServices();
  const runWrite = useWrite();
  const runUndoableWrite = useUndoableWrite();
  const showToast = useShowToast();

  const setItemPacked = useLatestCallback(async (item: EssentialItem, packed: boolean) => {
    const message = packed ? getPackingCompletionMessage(items, item) : undefined;
    device.playHaptic(message ? 'success' : 'light');
    const isSaved = await runWrite((writer) => saveEssentialItem(writer, item, { packed }));
    if (isSaved && message) showToast({ message, icon: 'award' });
    return isSaved;
  });

  const deleteItem = (item: EssentialItem): Promise<boolean> =>
    runUndoableWrite({
      message: `Deleted “${item.name}”`,
      apply: (writer) => deleteEssentialItem(writer, item),
      revert: (writer) => writer.restoreRecord('essentialItem', item.id),
    });

  return { setItemPacked, deleteItem };
}
