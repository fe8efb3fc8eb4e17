import { useState, type ReactElement } from 'react';
import { useLastDefinedValue } from '../../../shared/hooks/useLastDefinedValue';
import { MessageView, ScreenFrame, ScreenLayout } from '../../../shared/ui';
import type { ScreenProps } from '../../common/routes';
import { useCurrentMove } from '../../moves/MoveSelectionProvider';
import { useBoxes } from '../useBoxes';
import { BoxForm } from './BoxForm';
import type { SavedBox } from './useBoxForm';

export function BoxFormScreen({ route }: ScreenProps<'BoxForm'>): ReactElement {
  const { boxId, roomId } = route.params ?? {};
  const boxes = useBoxes(useCurrentMove().id);
  const box = useLastDefinedValue(boxes?.find(({ id }) => id === boxId));
  const [previousBox, setPreviousBox] = useState<SavedBox>();

  if (!boxes) return <ScreenFrame exitButton="close" />;
  if (boxId !== undefined && !box) {
    return (
      <ScreenLayout exitButton="close">
        <MessageView
          title="This box was deleted"
          message="Your other boxes are in the Boxes tab."
        />
      </ScreenLayout>
    );
  }
  return (
    <BoxForm
      key={previousBox?.id ?? boxId}
      box={box}
      boxes={boxes}
      defaultRoomId={previousBox?.roomId ?? roomId}
      previousBox={previousBox}
      onAddNext={setPreviousBox}
    />
  );
}
