import type { Cost } from '@boxturtle/domain';
import {
  addCostPayment,
  markCostPaid,
  markCostRefunded,
  updateCost,
  type CostEdits,
} from '../../repositories/costWrites';
import type { RecordWriter } from '../../repositories/recordWriter';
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

  const runCostWrite = (
    costId: string,
    message: string,
    writeCost: (writer: RecordWriter) => Promise<CostEdits>,
  ): Promise<boolean> => {
    let revertingEdits: CostEdits = {};
    device.playHaptic('light');
    return runUndoableWrite({
      message,
      apply: async (writer) => {
        revertingEdits = await writeCost(writer);
      },
      revert: (writer) => updateCost(writer, costId, revertingEdits),
    });
  };

  return {
    markPaid: ({ id, title }) =>
      runCostWrite(id, `${title} paid in full`, (writer) => markCostPaid(writer, id)),
    markRefunded: ({ id, paidCents }, withheldCents) =>
      runCostWrite(id, `${formatAmount(paidCents - withheldCents)} came back`, (writer) =>
        markCostRefunded(writer, id, withheldCents),
      ),
    addPayment: ({ id }, paymentCents, edits) =>
      runCostWrite(id, `${formatAmount(paymentCents)} payment added`, async (writer) => {
        await updateCost(writer, id, edits);
        return addCostPayment(writer, id, paymentCents);
      }),
    deleteCost: ({ id, title }) => deleteCosts([id], `${title} deleted`),
  };
}
