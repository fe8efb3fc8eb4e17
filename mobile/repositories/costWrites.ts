import {
  getChangedFields,
  MAX_AMOUNT_CENTS,
  normalizeRefund,
  type CostFields,
} from '@boxturtle/domain';
import type { RecordWriter } from './recordWriter';

export type CostEdits = Partial<CostFields>;

/** Merges `edits` into the stored cost, which sync may have changed since it was displayed. */
export async function updateCost(
  writer: RecordWriter,
  id: string,
  edits: CostEdits,
): Promise<void> {
  const storedCost = await writer.getRecord('cost', id);
  const editedFields = normalizeRefund({ ...storedCost, ...edits });
  await writer.updateRecord('cost', id, getChangedFields(storedCost, editedFields));
}

export async function addCostPayment(
  writer: RecordWriter,
  id: string,
  paymentCents: number,
): Promise<void> {
  const paidCents = (await writer.getRecord('cost', id)).paidCents + paymentCents;
  if (paidCents > MAX_AMOUNT_CENTS) {
    throw new RangeError(`paidCents must be at most ${MAX_AMOUNT_CENTS}, received ${paidCents}`);
  }
  await updateCost(writer, id, { paidCents });
}

export async function removeCostPayment(
  writer: RecordWriter,
  id: string,
  paymentCents: number,
): Promise<void> {
  const { paidCents } = await writer.getRecord('cost', id);
  await updateCost(writer, id, { paidCents: Math.max(paidCents - paymentCents, 0) });
}

/** Never lowers `paidCents`. */
export async function markCostPaid(writer: RecordWriter, id: string): Promise<void> {
  const { estimatedCents, paidCents } = await writer.getRecord('cost', id);
  await updateCost(writer, id, { paidCents: Math.max(estimatedCents, paidCents) });
}

export async function markCostRefunded(
  writer: RecordWriter,
  id: string,
  withheldCents: number,
): Promise<void> {
  await updateCost(writer, id, { refundable: true, refunded: true, withheldCents });
}
