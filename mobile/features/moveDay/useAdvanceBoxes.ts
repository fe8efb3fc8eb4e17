import {
  formatPluralBoxStatus,
  formatCount,
  getPreviousBoxStatus,
  type Box,
  type BoxStatus,
} from '@boxturtle/domain';
import { transitionBoxStatus } from '../../repositories/boxStatusWrites';
import { useServices } from '../common/useServices';
import { useUndoableWrite } from '../common/useUndoableWrite';
import type { WriteOperation } from '../common/useWrite';

/** Skips each box whose stored status is not `sourceStatus`. */
function createStatusReplacement(
  boxes: Box[],
  sourceStatus: BoxStatus | undefined,
  targetStatus: BoxStatus | undefined,
): WriteOperation {
  return async (writer) => {
    for (const box of boxes) {
      await transitionBoxStatus(writer, box, (storedStatus) =>
        storedStatus === sourceStatus ? targetStatus : undefined,
      );
    }
  };
}

/** Returns a function that advances `boxes` by one step to `targetStatus` and offers Undo. */
export function useAdvanceBoxes(): (boxes: Box[], targetStatus: BoxStatus) => Promise<void> {
  const { device } = useServices();
  const runUndoableWrite = useUndoableWrite();
  return async (boxes, targetStatus) => {
    const sourceStatus = getPreviousBoxStatus(targetStatus);
    const isSaved = await runUndoableWrite({
      message: `${formatCount(boxes.length, 'box', 'boxes')} ${formatPluralBoxStatus(targetStatus)}`,
      apply: createStatusReplacement(boxes, sourceStatus, targetStatus),
      revert: createStatusReplacement(boxes, targetStatus, sourceStatus),
    });
    if (isSaved) device.playHaptic('success');
  };
}
