import type { RecordData } from '@boxturtle/domain';
import { useWrite } from '../common/useWrite';
import { useCurrentMove } from '../moves/MoveSelectionProvider';

export type MoveEdits = Partial<RecordData<'move'>>;

/** Returns a function that merges `edits` into the current move and resolves as `useWrite` does. */
export function useUpdateMove(): (edits: MoveEdits) => Promise<boolean> {
  const moveId = useCurrentMove().id;
  const runWrite = useWrite();
  return (edits) => runWrite((writer) => writer.updateRecord('move', moveId, edits));
}
