import type { Box, BoxLookup, BoxLookupFailure } from '@boxturtle/domain';
import { useState, type ReactElement } from 'react';
import { Button } from '../../shared/ui';
import type { ScreenProps } from '../common/routes';
import { useServices } from '../common/useServices';
import { useMoveSelection } from '../moves/MoveSelectionProvider';
import { LabelScanner } from './LabelScanner';
import { ScanFailureCard } from './ScanFailureCard';

export function BoxScannerScreen({ navigation }: ScreenProps<'BoxScanner'>): ReactElement {
  const { device } = useServices();
  const { openMove } = useMoveSelection();
  const [failure, setFailure] = useState<BoxLookupFailure | null>(null);

  const openBox = (box: Box): void => {
    setFailure(null);
    navigation.navigate('BoxForm', { boxId: box.id });
  };

  const openBoxInItsMove = (box: Box): void => {
    openMove(box.moveId);
    openBox(box);
  };

  const handleLookup = (lookup: BoxLookup): void => {
    // With two labels in one frame, the second lookup resolves after the first has opened its box.
    if (!navigation.isFocused()) return;
    device.playHaptic(lookup.type === 'found' ? 'success' : 'warning');
    if (lookup.type === 'found') openBox(lookup.box);
    else setFailure(lookup);
  };

  return (
    <LabelScanner
      title="Scan a label"
      hint="Point at a label to see what’s inside"
      onLookup={handleLookup}
    >
      {failure && (
        <ScanFailureCard failure={failure}>
          {failure.type === 'otherMove' && (
            <Button
              label="Switch to that move"
              size="compact"
              onPress={() => openBoxInItsMove(failure.box)}
            />
          )}
        </ScanFailureCard>
      )}
    </LabelScanner>
  );
}
