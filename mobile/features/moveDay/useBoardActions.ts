import {
  BOX_STATUS_LABELS,
  formatBoxStatus,
  getNextBoxStatus,
  getPreviousBoxStatus,
  type Box,
  type BoxStatus,
} from '@boxturtle/domain';
import type { BoxStatusTransition } from '../../repositories/boxStatusWrites';
import { useShowToast } from '../../shared/ui';
import { useStackNavigation } from '../common/routes';
import { useServices } from '../common/useServices';
import { useAdvanceBoxes } from './useAdvanceBoxes';
import { useBoxStatusWrites } from './useBoxStatusWrites';

export interface BoardActions {
  advanceBox: (box: Box) => Promise<void>;
  advanceBoxes: (boxes: Box[], targetStatus: BoxStatus) => Promise<void>;
  revertBox: (box: Box) => Promise<void>;
  openBox: (box: Box) => void;
}

function formatRevertedStatus(status: BoxStatus): string {
  return `moved back to ${BOX_STATUS_LABELS[status]}`;
}

export function useBoardActions(): BoardActions {
  const navigation = useStackNavigation();
  const { device } = useServices();
  const { applyTransition, undoChange } = useBoxStatusWrites();
  const advanceBoxes = useAdvanceBoxes();
  const showToast = useShowToast();

  const changeStatus = async (
    box: Box,
    transition: BoxStatusTransition,
    formatResult: (status: BoxStatus) => string,
  ): Promise<void> => {
    const change = await applyTransition(box, transition);
    if (!change) return;
    if (change.status === change.previousStatus) {
      showToast({ message: `Box ${box.number} is already ${formatBoxStatus(change.status)}` });
      return;
    }
    device.playHaptic('light');
    showToast({
      message: `Box ${box.number} ${formatResult(change.status)}`,
      onUndo: () => undoChange(box, change),
    });
  };

  return {
    advanceBox: (box) => changeStatus(box, getNextBoxStatus, formatBoxStatus),
    advanceBoxes,
    revertBox: (box) => changeStatus(box, getPreviousBoxStatus, formatRevertedStatus),
    openBox: (box) => navigation.navigate('BoxForm', { boxId: box.id }),
  };
}
