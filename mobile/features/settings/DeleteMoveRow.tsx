import { sortMoves } from '@boxturtle/domain';
import without from 'lodash/without';
import { useState, type ReactElement } from 'react';
import { ConfirmationSheet, ListRow, useShowToast } from '../../shared/ui';
import { useStackNavigation } from '../common/routes';
import { useToday } from '../common/TodayProvider';
import { useWrite } from '../common/useWrite';
import { useCurrentMove, useMoveSelection } from '../moves/MoveSelectionProvider';

export function DeleteMoveRow(): ReactElement {
  const navigation = useStackNavigation();
  const move = useCurrentMove();
  const { moves, activeMove, activateMove } = useMoveSelection();
  const today = useToday();
  const runWrite = useWrite();
  const showToast = useShowToast();
  // The sheet closes when another move becomes current, so a repeated press cannot delete that one.
  const [sheetMoveId, setSheetMoveId] = useState<string | null>(null);

  const deleteMove = async (): Promise<void> => {
    const nextMove = move === activeMove ? sortMoves(without(moves, move), today)[0] : activeMove;
    if (!(await runWrite((writer) => writer.deleteRecord('move', move.id)))) return;
    showToast({ message: `“${move.name}” deleted` });
    // Without a move, the root stack replaces every screen with Welcome.
    if (!nextMove) return;
    activateMove(nextMove.id);
    navigation.popTo('Home', { screen: 'Checklist' });
  };

  return (
    <>
      <ListRow
        icon="trash-2"
        tint="red"
        title="Delete this move"
        trailing={null}
        onPress={() => setSheetMoveId(move.id)}
      />
      <ConfirmationSheet
        title={`Delete “${move.name}”?`}
        message="Its checklist, boxes, photos and costs will be deleted here and on any device you sync with. This can’t be undone."
        confirmLabel="Delete move"
        cancelLabel="Keep it"
        isOpen={sheetMoveId === move.id}
        onConfirm={deleteMove}
        onClose={() => setSheetMoveId(null)}
      />
    </>
  );
}
