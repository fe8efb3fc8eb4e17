import type { Change, RecordByType, RecordType } from '@boxturtle/domain';
import { sql } from 'drizzle-orm';
import chunk from 'lodash/chunk';
import type { Database } from './database';
import { records, type RecordRow } from './schema';

/** Keeps a statement below SQLite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 500;

export function convertChangeToRow(change: Change, pending: boolean): RecordRow {
  const moveId = change.recordType === 'move' ? change.id : String(change.data.moveId);
  return { ...change, moveId, pending };
}

/** The caller guarantees that `row` was selected with `recordType` equal to `Type`. */
export function convertRowToRecord<Type extends RecordType>({
  id,
  updatedAt,
  deleted,
  data,
}: Omit<Change, 'recordType'>): RecordByType[Type] {
  return { ...data, id, updatedAt, deleted } as RecordByType[Type];
}

export async function upsertRows(database: Database, rows: RecordRow[]): Promise<void> {
  for (const statementRows of chunk(rows, ROWS_PER_STATEMENT)) {
    await database
      .insert(records)
      .values(statementRows)
      .onConflictDoUpdate({
        target: [records.recordType, records.id],
        set: {
          moveId: sql`excluded.move_id`,
          updatedAt: sql`excluded.updated_at`,
          deleted: sql`excluded.deleted`,
          pending: sql`excluded.pending`,
          data: sql`excluded.data`,
        },
      });
  }
}
