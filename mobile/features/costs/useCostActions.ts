import type { Cost } from '@boxturtle/domain';
import {
  addCostPayment,
  markCostPaid,
  markCostRefunded,
  removeCostPayment,
  updateCost,
  type CostEdits,
} from '../../repositories/costWrites';
import { useServices } from '../common/useServices';
import { useDeleteRecords, useUndoableWrite } from '../common/useUndoableWrite';
import { useFormatAmount } from './useFormatAmount';

/** Each action offers Undo, and resolves to whether it was saved. */
export interface CostActions {
  markPaid: (cost: Cost) => Promise<boolean>;
  markRefunded: (cost: Cost, withheldCents: number) => Promise<boolean>;
  /** Saves `edits` first, in the same transaction. Undo reverts only the payment. */
  addPayment: (cost: Cost, paymentCents: number, edits: CostEdits) => Promise<boolean>;
  deleteCost: (cost: Cost) => Promise<boolean>;
}

export function useCostActions(): CostActions {
  const { device } = useServices();
  const formatAmount = useFormatAmount();
  const runUndoableWrite = useUndoableWrite();
  const deleteCosts = useDeleteRecords('cost');

  const runWriteWithHaptic: typeof runUndoableWrite = (undoableWrite) => {
    device.playHaptic('light');
    return runUndoableWrite(undoableWrite);
  };

  return {
    markPaid: ({ id, title, paidCents }) =>
      runWriteWithHaptic({
        message: `${title} paid in full`,
        apply: (writer) => markCostPaid(writer, id),
        revert: (writer) => updateCost(writer, id, { paidCents }),
      }),
    markRefunded: ({ id, paidCents }, withheldCents) =>
      runWriteWithHaptic({
        message: `${formatAmount(paidCents - withheldCents)} came back`,
        apply: (writer) => markCostRefunded(writer, id, withheldCents),
        revert: (writer) => updateCost(writer, id, { refunded: false }),
      }),
    addPayment: ({ id }, paymentCents, edits) =>
      runWriteWithHaptic({
        message: `${formatAmount(paymentCents)} payment added`,
        apply: async (writer) => {
          await updateCost(writer, id, edits);
          await addCostPayment(writer, id, paymentCents);
        },
        revert: (writer) => removeCostPayment(writer, id, paymentCents),
      }),
    deleteCost: ({ id, title }) => deleteCosts([id], `${title} deleted`),
  };
}
