import { getDefaultScanTarget, type BoxDetails, type ScanTargetStatus } from '@boxturtle/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GUTTER, spacing } from '../../../shared/theme';
import { SegmentedControl } from '../../../shared/ui';
import { useBoxes } from '../../boxes/useBoxes';
import { useCurrentMove } from '../../moves/MoveSelectionProvider';
import { useIsPremium } from '../../premium/EntitlementProvider';
import { LabelScanner } from '../../scanning/LabelScanner';
import { ScanFailureCard } from '../../scanning/ScanFailureCard';
import { MoveDayLockedScreen } from '../MoveDayLockedScreen';
import { ScanCounter } from './ScanCounter';
import { StatusScanCard } from './StatusScanCard';
import { useStatusScans } from './useStatusScans';

const STEP_OPTIONS: { value: ScanTargetStatus; label: string }[] = [
  { value: 'loaded', label: 'Loading' },
  { value: 'unloaded', label: 'Unloading' },
  { value: 'inRoom', label: 'To room' },
  { value: 'unpacked', label: 'Unpacking' },
];

function StatusScanner({ boxes }: { boxes: BoxDetails[] }): ReactElement {
  const [targetStatus, setTargetStatus] = useState(() => getDefaultScanTarget(boxes));
  const { lastResult, handleLookup, fixSkippedScan, undoScan, clearResult } =
    useStatusScans(targetStatus);

  const selectStep = (status: ScanTargetStatus): void => {
    setTargetStatus(status);
    clearResult();
  };

  const renderResult = (): ReactElement | undefined => {
    if (!lastResult) return undefined;
    if (lastResult.type !== 'statusScan') return <ScanFailureCard failure={lastResult} />;
    const room = boxes.find(({ id }) => id === lastResult.box.id)?.room;
    return (
      room && (
        <StatusScanCard scan={lastResult} room={room} onFix={fixSkippedScan} onUndo={undoScan} />
      )
    );
  };

  return (
    <LabelScanner
      title="Scan boxes"
      hint="Point at each label, box after box"
      scanMode={targetStatus}
      onLookup={handleLookup}
      modePicker={
        <SegmentedControl
          label="Step"
          options={STEP_OPTIONS}
          value={targetStatus}
          onChange={selectStep}
          style={styles.stepPicker}
        />
      }
      counter={<ScanCounter boxes={boxes} targetStatus={targetStatus} />}
    >
      {renderResult()}
    </LabelScanner>
  );
}

export function MoveDayScannerScreen(): ReactElement | null {
  const isPremium = useIsPremium();
  const boxes = useBoxes(useCurrentMove().id);
  if (!isPremium) return <MoveDayLockedScreen />;
  return boxes ? <StatusScanner boxes={boxes} /> : null;
}

const styles = StyleSheet.create({
  stepPicker: { marginHorizontal: GUTTER, marginTop: spacing.md },
});
