import { describeBoxLookupFailure } from '@boxturtle/domain';
import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { Button, MessageView, ScreenFrame, ScreenLayout } from '../../shared/ui';
import { createDatabaseQueryOptions } from '../common/recordQueryOptions';
import type { ScreenProps } from '../common/routes';
import { useAccountStorage } from '../common/useAccountStorage';
import { useCurrentMove, useMoveSelection } from '../moves/MoveSelectionProvider';
import { findLinkedBox } from './findLinkedBox';

/** Replaces itself with the box's form as soon as the box is in the current move. */
export function BoxLinkScreen({ route, navigation }: ScreenProps<'BoxLink'>): ReactElement {
  const { boxId } = route.params;
  const { recordStore } = useAccountStorage();
  const { openMove } = useMoveSelection();
  const moveId = useCurrentMove().id;
  const { data: lookup } = useQuery(
    createDatabaseQueryOptions(
      recordStore,
      ['linkedBox', boxId, moveId],
      ['box', 'move'],
      (database) => findLinkedBox(database, boxId, moveId),
    ),
  );

  const isFound = lookup?.type === 'found';
  useEffect(() => {
    if (isFound) navigation.replace('BoxForm', { boxId });
  }, [navigation, isFound, boxId]);

  if (!lookup || isFound) return <ScreenFrame exitButton="close" />;
  return (
    <ScreenLayout exitButton="close">
      <MessageView {...describeBoxLookupFailure(lookup)}>
        {lookup.type === 'otherMove' && (
          <Button label="Switch to that move" onPress={() => openMove(lookup.move.id)} />
        )}
        <Button
          label="See my boxes"
          variant="secondary"
          onPress={() => navigation.popTo('Home', { screen: 'Boxes' })}
        />
      </MessageView>
    </ScreenLayout>
  );
}
