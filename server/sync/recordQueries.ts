import { MAX_SYNC_BODY_BYTES, MAX_SYNC_CHANGE_COUNT, type Change } from '@boxturtle/domain';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../database/database';
import { records } from '../database/schema';
import { isRecordId } from './recordId';

export interface StoredRecord {
  change: Change;
  version: number;
  byteCount: number;
}

export interface VersionRange {
  afterVersion: number;
  throughVersion: number;
  excludedVersions: number[];
}

type ColumnName = keyof Change | 'version' | 'byteCount';
type SelectedRow = Pick<typeof records.$inferSelect, ColumnName>;

/** Returns the columns that `parseRow` needs, from the `records` table or a subquery of it. */
function selectColumns<Source extends Record<ColumnName, unknown>>(
  source: Source,
): Pick<Source, ColumnName> {
  const { recordType, id, updatedAt, deleted, data, version, byteCount } = source;
  return { recordType, id, updatedAt, deleted, data, version, byteCount };
}

function parseRow({ version, byteCount, data, ...envelope }: SelectedRow): StoredRecord {
  return { change: { ...envelope, data: JSON.parse(data) }, version, byteCount };
}

/** Returns the stored records that have the `recordType` and `id` of one of `changes`. */
export async function findRecords(
  executor: QueryExecutor,
  userId: string,
  changes: Change[],
): Promise<StoredRecord[]> {
  const recordTypes = sql.param(changes.map((change) => change.recordType));
  const ids = sql.param(changes.map((change) => change.id));
  // A lateral subquery with LIMIT is one index lookup per key; a plain join may scan the account.
  const match = executor
    .select(selectColumns(records))
    .from(records)
    .where(
      and(
        eq(records.userId, userId),
        eq(records.recordType, sql`keys.record_type`),
        eq(records.id, sql`keys.id`),
      ),
    )
    .limit(1)
    .as('match');
  const rows = await executor
    .select(selectColumns(match))
    .from(sql`unnest(${recordTypes}::text[], ${ids}::text[]) as keys (record_type, id)`)
    .crossJoinLateral(match);
  return rows.map(parseRow);
}

/** Returns records in version order: all in `range`, or at least one more than fits a response. */
export async function listRecords(
  executor: QueryExecutor,
  userId: string,
  range: VersionRange,
): Promise<StoredRecord[]> {
  if (range.afterVersion === range.throughVersion) return [];
  const { version, byteCount } = records;
  const byteOffset = sql`sum(${byteCount}) over (order by ${version}) - ${byteCount}`;
  const page = executor
    .select({ ...selectColumns(records), byteOffset: byteOffset.as('byte_offset') })
    .from(records)
    .where(
      and(
        eq(records.userId, userId),
        gt(version, range.afterVersion),
        lte(version, range.throughVersion),
        sql`${version} <> all(${sql.param(range.excludedVersions)}::bigint[])`,
      ),
    )
    .orderBy(version)
    .limit(MAX_SYNC_CHANGE_COUNT + 1)
    .as('page');
  const rows = await executor
    .select(selectColumns(page))
    .from(page)
    .where(lte(page.byteOffset, MAX_SYNC_BODY_BYTES))
    .orderBy(page.version);
  return rows.map(parseRow);
}

/** Upserts `changes`, which have distinct keys, with consecutive versions from `firstVersion`. */
export async function saveRecords(
  executor: QueryExecutor,
  userId: string,
  changes: Change[],
  firstVersion: number,
  now: Date,
): Promise<void> {
  const rows = changes.map((change, index) => ({
    ...change,
    data: JSON.stringify(change.data),
    version: firstVersion + index,
    byteCount: Buffer.byteLength(JSON.stringify(change)),
    moveId: isRecordId(change.data.moveId) ? change.data.moveId : null,
    boxId: isRecordId(change.data.boxId) ? change.data.boxId : null,
  }));
  // One JSON parameter replaces up to 5,500 scalar ones. Columns are in the order of schema.ts.
  const selectRows = sql`
    select ${userId}::uuid, ${now}::timestamptz, * from json_to_recordset(${JSON.stringify(rows)})
    as changes (
      "recordType" text, id text, "updatedAt" text, deleted boolean, data text,
      version bigint, "byteCount" integer, "moveId" text, "boxId" text
    )`;
  await executor
    .insert(records)
    .select(selectRows)
    .onConflictDoUpdate({
      target: [records.id, records.userId, records.recordType],
      set: {
        storedAt: sql`excluded.stored_at`,
        updatedAt: sql`excluded.updated_at`,
        deleted: sql`excluded.deleted`,
        data: sql`excluded.data`,
        version: sql`excluded.version`,
        byteCount: sql`excluded.byte_count`,
        moveId: sql`excluded.move_id`,
        boxId: sql`excluded.box_id`,
      },
    });
}
