import { formatCount, isPremiumMoveType, type Move, type MoveType } from '@boxturtle/domain';
import differenceBy from 'lodash/differenceBy';
import { useState, type ReactElement } from 'react';
import { Button, ScreenLayout, Text, useDiscardGuard } from '../../shared/ui';
import { useGeneratedTasks, useTasks } from '../checklist/useTasks';
import { MoveTypeField } from '../moves/fields/MoveTypeField';
import { useCurrentMove } from '../moves/MoveSelectionProvider';
import { useIsPremium } from '../premium/EntitlementProvider';
import { useUpdateMove } from './useUpdateMove';

function TypeChangeSummary({ move, moveType }: { move: Move; moveType: MoveType }): ReactElement {
  const isPremium = useIsPremium();
  const currentTasks = useTasks('moving');
  const newTasks = useGeneratedTasks({ ...move, moveType }).filter(({ list }) => list === 'moving');
  const addedCount = differenceBy(newTasks, currentTasks, 'id').length;
  const removedCount = differenceBy(currentTasks, newTasks, 'id').length;
  return (
    <Text variant="label" align="center" aria-live="polite">
      Adds {formatCount(addedCount, 'task')} and removes {removedCount} you won’t need.
      {!isPremium && isPremiumMoveType(move.moveType) && ' Switching back needs Premium.'}
    </Text>
  );
}

export function MoveTypeScreen(): ReactElement {
  const move = useCurrentMove();
  const updateMove = useUpdateMove();
  const [selectedType, setSelectedType] = useState<MoveType | null>(null);
  const moveType = selectedType ?? move.moveType;
  const isChanged = moveType !== move.moveType;
  const { discardSheet, closeScreen } = useDiscardGuard(isChanged);

  const saveMoveType = async (): Promise<void> => {
    if (await updateMove({ moveType })) closeScreen();
  };

  return (
    <ScreenLayout
      title="Move type"
      exitButton="close"
      footer={
        <>
          {isChanged && <TypeChangeSummary move={move} moveType={moveType} />}
          <Button label="Save" onPress={saveMoveType} />
        </>
      }
    >
      <Text color="onSurfaceVariant">
        Your checklist changes to match. Your own tasks and everything you’ve checked off stay.
      </Text>
      <MoveTypeField value={moveType} savedValue={move.moveType} onChange={setSelectedType} />
      {discardSheet}
    </ScreenLayout>
  );
}
