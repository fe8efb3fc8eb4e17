import { RECORD_TYPES, type RecordByType, type RecordType } from '@boxturtle/domain';
import { convertChangeToRow } from '@boxturtle/mobile/repositories/recordRows';
import type { RecordStore } from '@boxturtle/mobile/repositories/recordStore';

export type RecordSet = { [Type in RecordType]?: RecordByType[Type][] };

/** Stores `recordSet` as pending records, without applying the free limits. */
export function seedRecords(recordStore: RecordStore, recordSet: RecordSet): Promise<void> {
  const rows = RECORD_TYPES.flatMap((recordType) =>
    (recordSet[recordType] ?? []).map(({ id, updatedAt, deleted, ...data }) =>
      convertChangeToRow({ recordType, id, updatedAt, deleted, data }, true),
    ),
  );
  return recordStore.runTransaction((transaction) => transaction.saveRows(rows));
}
