import type { ReactElement } from 'react';
import { Button, IconButton, MessageView, ScreenFrame, ScreenLayout } from '../../shared/ui';
import { useBoxes } from '../boxes/useBoxes';
import type { ScreenProps } from '../common/routes';
import { useCurrentMove } from '../moves/MoveSelectionProvider';
import { useIsPremium } from '../premium/EntitlementProvider';
import { Board } from './Board';
import { MoveDayLockedScreen } from './MoveDayLockedScreen';

export function MoveDayScreen({ navigation }: ScreenProps<'MoveDay'>): ReactElement {
  const isPremium = useIsPremium();
  const boxes = useBoxes(useCurrentMove().id);

  if (!isPremium) return <MoveDayLockedScreen />;
  if (boxes?.length === 0) {
    return (
      <ScreenLayout title="Move Day">
        <MessageView
          title="No boxes yet – add your first box"
          message="On the day, follow each one from the truck to its room."
        >
          <Button label="Add a box" icon="plus" onPress={() => navigation.navigate('BoxForm')} />
        </MessageView>
      </ScreenLayout>
    );
  }
  return (
    <ScreenFrame
      title="Move Day"
      actions={
        <IconButton
          icon="maximize"
          label="Scan boxes"
          onPress={() => navigation.navigate('MoveDayScanner')}
        />
      }
    >
      {boxes && <Board boxes={boxes} />}
    </ScreenFrame>
  );
}
