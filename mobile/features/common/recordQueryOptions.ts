import type { RecordByType, RecordType } from '@boxturtle/domain';
import type { QueryClient, QueryKey } from '@tanstack/react-query';
import type { Database } from '../../repositories/database';
import {
  countRecordsByMove,
  listRecords,
  type RecordFilter,
} from '../../repositories/recordQueries';
import type { RecordStore } from '../../repositories/recordStore';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { recordTypes: RecordType[] };
  }
}

interface DatabaseQueryOptions<Data> {
  queryKey: QueryKey;
  queryFn: () => Promise<Data>;
  meta: { recordTypes: RecordType[] };
  throwOnError: true;
}

/** The query runs again after each commit that saves a record of one of `recordTypes`. */
export function createDatabaseQueryOptions<Data>(
  recordStore: RecordStore,
  queryKey: QueryKey,
  recordTypes: RecordType[],
  query: (database: Database) => Promise<Data>,
): DatabaseQueryOptions<Data> {
  const queryFn = (): Promise<Data> => recordStore.runQuery(query);
  return { queryKey, queryFn, meta: { recordTypes }, throwOnError: true };
}

export function createRecordListOptions<Type extends RecordType>(
  recordStore: RecordStore,
  recordType: Type,
  filter: RecordFilter,
): DatabaseQueryOptions<RecordByType[Type][]> {
  const queryKey = ['records', recordType, filter];
  return createDatabaseQueryOptions(recordStore, queryKey, [recordType], (database) =>
    listRecords(database, recordType, filter),
  );
}

export function createBoxCountOptions(
  recordStore: RecordStore,
): DatabaseQueryOptions<Record<string, number>> {
  return createDatabaseQueryOptions(recordStore, ['boxCounts'], ['box'], (database) =>
    countRecordsByMove(database, 'box'),
  );
}

const PRELOADED_RECORD_TYPES = ['move', 'room', 'task', 'cost', 'essentialItem'] as const;
export type PreloadedRecordType = (typeof PRELOADED_RECORD_TYPES)[number];

/** Reads what the Home header needs, for all moves, so that its hooks have no loading state. */
export async function preloadRecords(
  queryClient: QueryClient,
  recordStore: RecordStore,
): Promise<void> {
  await queryClient.fetchQuery(createBoxCountOptions(recordStore));
  for (const recordType of PRELOADED_RECORD_TYPES) {
    await queryClient.fetchQuery(
      createRecordListOptions(recordStore, recordType, { includeDeleted: true }),
    );
  }
}
