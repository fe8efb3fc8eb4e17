import { sortMoves } from '@boxturtle/domain';
import { useState, type ReactElement } from 'react';
import { useForegroundEffect } from '../../shared/hooks/useAppStateEffect';
import { Button, Sheet, Text } from '../../shared/ui';
import { useToday } from '../common/TodayProvider';
import { MoveCard } from './MoveCard';
import { useMoveSelection } from './MoveSelectionProvider';
import { useActiveMoveChoice } from './useActiveMoveChoice';

/** Asks a free user for the active move. A dismissal defers the choice to the next foreground. */
export function ActiveMoveSheet(): ReactElement | null {
  const { moves, activeMove } = useMoveSelection();
  const today = useToday();
  const { isChoiceRequired, chooseActiveMove } = useActiveMoveChoice();
  const [selectedMoveId, setSelectedMoveId] = useState<string | null>(null);
  const [isDeferred, setIsDeferred] = useState(false);
  useForegroundEffect(() => setIsDeferred(false));
  const selectedMove = moves.find((move) => move.id === selectedMoveId) ?? activeMove;
  if (!selectedMove) return null;

  return (
    <Sheet
      title="Pick your active move"
      isOpen={isChoiceRequired && !isDeferred}
      onClose={() => setIsDeferred(true)}
    >
      <Text color="onSurfaceVariant">
        All your moves are safe. Without Premium you can edit one and read the rest, and you only
        pick once.
      </Text>
      {sortMoves(moves, today).map((move) => (
        <MoveCard
          key={move.id}
          move={move}
          isSelected={move === selectedMove}
          onPress={() => setSelectedMoveId(move.id)}
        />
      ))}
      <Button label="Make it my active move" onPress={() => chooseActiveMove(selectedMove.id)} />
    </Sheet>
  );
}
