import type { RecordByType, RecordType } from '@boxturtle/domain';
import { useQuery, useSuspenseQuery } from '@tanstack/react-query';
import {
  createBoxCountOptions,
  createRecordListOptions,
  type PreloadedRecordType,
} from './recordQueryOptions';
import { useAccountStorage } from './useAccountStorage';

/** Returns the records of all moves, including deleted ones. */
export function useAllRecords<Type extends PreloadedRecordType>(
  recordType: Type,
): RecordByType[Type][] {
  const { recordStore } = useAccountStorage();
  const options = createRecordListOptions(recordStore, recordType, { includeDeleted: true });
  return useSuspenseQuery(options).data;
}

/** Returns the records of `moveId` that are not deleted. */
export function useRecords<Type extends Exclude<PreloadedRecordType, 'move'>>(
  recordType: Type,
  moveId: string,
): RecordByType[Type][] {
  const records = useAllRecords(recordType);
  return records.filter((record) => record.moveId === moveId && !record.deleted);
}

/** Like `useRecords`, for the types that launch does not read; undefined until first loaded. */
export function useLazyRecords<Type extends Exclude<RecordType, PreloadedRecordType>>(
  recordType: Type,
  moveId: string,
): RecordByType[Type][] | undefined {
  const { recordStore } = useAccountStorage();
  return useQuery(createRecordListOptions(recordStore, recordType, { moveId })).data;
}

export function useBoxCount(moveId: string): number {
  const { recordStore } = useAccountStorage();
  return useSuspenseQuery(createBoxCountOptions(recordStore)).data[moveId] ?? 0;
}
