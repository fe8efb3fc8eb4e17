import type { RecordByType, RecordType } from '@boxturtle/domain';
import { and, count, eq, sql, type SQL } from 'drizzle-orm';
import sum from 'lodash/sum';
import type { Database } from './database';
import { matchAnyValue } from './matchAnyValue';
import { convertRowToRecord } from './recordRows';
import { records } from './schema';

export interface RecordFilter {
  /** Defaults to all moves. */
  moveId?: string;
  includeDeleted?: boolean;
}

/** Returns records in insertion order, so an edit does not change a record's index. */
async function selectRecords<Type extends RecordType>(
  database: Database,
  recordType: Type,
  condition: SQL | undefined,
): Promise<RecordByType[Type][]> {
  const { id, updatedAt, deleted, data } = records;
  const rows = await database
    .select({ id, updatedAt, deleted, data })
    .from(records)
    .where(and(eq(records.recordType, recordType), condition))
    .orderBy(sql`rowid`);
  return rows.map(convertRowToRecord<Type>);
}

export function listRecords<Type extends RecordType>(
  database: Database,
  recordType: Type,
  { moveId, includeDeleted = false }: RecordFilter = {},
): Promise<RecordByType[Type][]> {
  const moveCondition = moveId === undefined ? undefined : eq(records.moveId, moveId);
  const deletedCondition = includeDeleted ? undefined : eq(records.deleted, false);
  return selectRecords(database, recordType, and(moveCondition, deletedCondition));
}

/** Also returns a deleted record. */
export async function findRecord<Type extends RecordType>(
  database: Database,
  recordType: Type,
  id: string,
): Promise<RecordByType[Type] | undefined> {
  const [record] = await selectRecords(database, recordType, eq(records.id, id));
  return record;
}

/** Also returns deleted records. */
export function findRecords<Type extends RecordType>(
  database: Database,
  recordType: Type,
  ids: string[],
): Promise<RecordByType[Type][]> {
  return selectRecords(database, recordType, matchAnyValue(records.id, ids));
}

/** Reads only the index. A move without such records has no key in the result. */
export async function countRecordsByMove(
  database: Database,
  recordType: RecordType,
): Promise<Record<string, number>> {
  const rows = await database
    .select({ moveId: records.moveId, recordCount: count() })
    .from(records)
    .where(and(eq(records.recordType, recordType), eq(records.deleted, false)))
    .groupBy(records.moveId);
  return Object.fromEntries(rows.map((row) => [row.moveId, row.recordCount]));
}

export async function countRecords(database: Database, recordType: RecordType): Promise<number> {
  return sum(Object.values(await countRecordsByMove(database, recordType)));
}
