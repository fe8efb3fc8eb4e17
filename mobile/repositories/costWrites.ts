import {
  getChangedFields,
  MAX_AMOUNT_CENTS,
  normalizeRefund,
  type CostFields,
} from '@boxturtle/domain';
import type { RecordWriter } from './recordWriter';

export type CostEdits = Partial<CostFields>;

/**
 * Merges `edits` into the stored cost, which sync may have changed since it was displayed.
 * Like the other writes in this module, it returns the edits that revert the change.
 */
export async function updateCost(
  writer: RecordWriter,
  id: string,
  edits: CostEdits,
): Promise<CostEdits> {
  const storedFields: CostFields = await writer.getRecord('cost', id);
  const editedFields = normalizeRefund({ ...storedFields, ...edits });
  await writer.updateRecord('cost', id, getChangedFields(storedFields, editedFields));
  return getChangedFields(editedFields, storedFields);
}

export async function addCostPayment(
  writer: RecordWriter,
  id: string,
  paymentCents: number,
): Promise<CostEdits> {
  const paidCents = (await writer.getRecord('cost', id)).paidCents + paymentCents;
  if (paidCents > MAX_AMOUNT_CENTS) {
    throw new RangeError(`paidCents must be at most ${MAX_AMOUNT_CENTS}, received ${paidCents}`);
  }
  return updateCost(writer, id, { paidCents });
}

/** Never lowers `paidCents`. */
export async function markCostPaid(writer: RecordWriter, id: string): Promise<CostEdits> {
  const { estimatedCents, paidCents } = await writer.getRecord('cost', id);
  return updateCost(writer, id, { paidCents: Math.max(estimatedCents, paidCents) });
}

export function markCostRefunded(
  writer: RecordWriter,
  id: string,
  withheldCents: number,
): Promise<CostEdits> {
  return updateCost(writer, id, { refundable: true, refunded: true, withheldCents });
}
