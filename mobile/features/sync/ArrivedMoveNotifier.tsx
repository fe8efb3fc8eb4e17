import { useEffect } from 'react';
import { useShowToast } from '../../shared/ui';
import { useAccountStorage } from '../common/useAccountStorage';
import { useMoveSelection } from '../moves/MoveSelectionProvider';

/** Announces a move that sync delivers while another is open; no screen would show its arrival. */
export function ArrivedMoveNotifier(): null {
  const { recordStore } = useAccountStorage();
  const { moves } = useMoveSelection();
  const showToast = useShowToast();

  useEffect(() => {
    if (moves.length === 0) return;
    const knownIds = new Set(moves.map((move) => move.id));
    return recordStore.subscribeToCommits((savedRows) => {
      const moveRow = savedRows.find(
        (row) => row.recordType === 'move' && !row.pending && !row.deleted && !knownIds.has(row.id),
      );
      if (!moveRow) return;
      const message = `“${moveRow.data.name}” is on this phone now. Find it in Moves, on the More tab.`;
      showToast({ message, icon: 'cloud' });
    });
  }, [moves, recordStore, showToast]);

  return null;
}
