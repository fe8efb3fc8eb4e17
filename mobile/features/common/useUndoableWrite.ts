import type { RecordType } from '@boxturtle/domain';
import { countRecords } from '../../repositories/recordQueries';
import { useShowToast } from '../../shared/ui';
import { useWrite, type WriteOperation } from './useWrite';

interface UndoableWrite {
  message: string;
  apply: WriteOperation;
  revert: WriteOperation;
}

/** Like `useWrite`; after the commit it shows `message` with an Undo that runs `revert`. */
export function useUndoableWrite(): (undoableWrite: UndoableWrite) => Promise<boolean> {
  const runWrite = useWrite();
  const showToast = useShowToast();
  return async ({ message, apply, revert }) => {
    const isSaved = await runWrite(apply);
    if (isSaved) showToast({ message, onUndo: () => runWrite(revert) });
    return isSaved;
  };
}

/** Returns a function that deletes the records with `ids` and offers Undo. */
export function useDeleteRecords(
  recordType: RecordType,
): (ids: string[], message: string) => Promise<boolean> {
  const runUndoableWrite = useUndoableWrite();
  return (ids, message) => {
    let countBeforeDelete = 0;
    return runUndoableWrite({
      message,
      apply: async (writer) => {
        countBeforeDelete = await countRecords(writer.database, recordType);
        for (const id of ids) await writer.deleteRecord(recordType, id);
      },
      revert: (writer) => writer.restoreRecords(recordType, ids, countBeforeDelete),
    });
  };
}
