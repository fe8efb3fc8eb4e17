import {
  getScanOutcome,
  hasReachedBoxStatus,
  type Box,
  type BoxLookup,
  type BoxLookupFailure,
  type ScanOutcome,
  type ScanTargetStatus,
} from '@boxturtle/domain';
import { useState } from 'react';
import type { BoxStatusChange, BoxStatusTransition } from '../../../repositories/boxStatusWrites';
import { useServices } from '../../common/useServices';
import { useBoxStatusWrites } from '../useBoxStatusWrites';

export interface StatusScan {
  type: 'statusScan';
  box: Box;
  targetStatus: ScanTargetStatus;
  outcome: ScanOutcome;
  change: BoxStatusChange;
}

interface StatusScans {
  lastResult: StatusScan | BoxLookupFailure | null;
  handleLookup: (lookup: BoxLookup) => void;
  /** Sets the box of a `skipped` scan to `targetStatus`. */
  fixSkippedScan: (scan: StatusScan) => Promise<void>;
  undoScan: (scan: StatusScan) => Promise<void>;
  clearResult: () => void;
}

export function useStatusScans(targetStatus: ScanTargetStatus): StatusScans {
  const { device } = useServices();
  const { applyTransition, undoChange } = useBoxStatusWrites();
  const [lastResult, setLastResult] = useState<StatusScans['lastResult']>(null);

  const applyScan = async (box: Box, transition: BoxStatusTransition): Promise<void> => {
    const change = await applyTransition(box, transition);
    if (!change) return;
    const isChanged = change.status !== change.previousStatus;
    const outcome = isChanged ? 'advanced' : getScanOutcome(change.status, targetStatus);
    if (outcome !== 'repeated') device.playHaptic(isChanged ? 'success' : 'warning');
    setLastResult({ type: 'statusScan', box, targetStatus, outcome, change });
  };

  const handleLookup = (lookup: BoxLookup): void => {
    if (lookup.type === 'found') {
      void applyScan(lookup.box, (status) =>
        getScanOutcome(status, targetStatus) === 'advanced' ? targetStatus : undefined,
      );
    } else {
      device.playHaptic('warning');
      setLastResult(lookup);
    }
  };

  const fixSkippedScan = ({ box }: StatusScan): Promise<void> =>
    applyScan(box, (status) =>
      hasReachedBoxStatus(status, targetStatus) ? undefined : targetStatus,
    );

  const clearResult = (): void => setLastResult(null);

  const undoScan = async ({ box, change }: StatusScan): Promise<void> => {
    if (await undoChange(box, change)) clearResult();
  };

  return { lastResult, handleLookup, fixSkippedScan, undoScan, clearResult };
}
