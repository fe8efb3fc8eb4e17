import { MAX_SYNC_BODY_BYTES, MAX_SYNC_CHANGE_COUNT, type Change } from '@boxturtle/domain';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { defineQuery, type QueryExecutor } from '../database/database';
import { records } from '../database/schema';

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

/** PostgreSQL plans an unnamed statement at each execution, for the current table size. */
const UNNAMED_STATEMENT = '';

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

const matchesUserId = eq(records.userId, sql.placeholder('userId'));

const getLookupQuery = defineQuery((executor) => {
  const keys = sql`
    unnest(${sql.placeholder('recordTypes')}::text[], ${sql.placeholder('ids')}::text[])
    as keys (record_type, id)`;
  // A lateral subquery with LIMIT is one index lookup per key; a plain join may scan the account.
  const match = executor
    .select(selectColumns(records))
    .from(records)
    .where(
      and(
        matchesUserId,
        eq(records.recordType, sql`keys.record_type`),
        eq(records.id, sql`keys.id`),
      ),
    )
    .limit(1)
    .as('match');
  return executor
    .select(selectColumns(match))
    .from(keys)
    .crossJoinLateral(match)
    .prepare(UNNAMED_STATEMENT);
});

const getPageQuery = defineQuery((executor) => {
  const { version, byteCount } = records;
  const byteOffset = sql`sum(${byteCount}) over (order by ${version}) - ${byteCount}`;
  const page = executor
    .select({ ...selectColumns(records), byteOffset: byteOffset.as('byte_offset') })
    .from(records)
    .where(
      and(
        matchesUserId,
        gt(version, sql.placeholder('afterVersion')),
        lte(version, sql.placeholder('throughVersion')),
        sql`${version} <> all(${sql.placeholder('excludedVersions')}::bigint[])`,
      ),
    )
    .orderBy(version)
    .limit(MAX_SYNC_CHANGE_COUNT + 1)
    .as('page');
  return executor
    .select(selectColumns(page))
    .from(page)
    .where(lte(page.byteOffset, MAX_SYNC_BODY_BYTES))
    .orderBy(page.version)
    .prepare(UNNAMED_STATEMENT);
});

/** Returns the stored records that have the `recordType` and `id` of one of `changes`. */
export async function findRecords(
  executor: QueryExecutor,
  userId: string,
  changes: Change[],
): Promise<StoredRecord[]> {
  const rows = await getLookupQuery(executor).execute({
    userId,
    recordTypes: changes.map((change) => change.recordType),
    ids: changes.map((change) => change.id),
  });
  return rows.map(parseRow);
}

/** Returns records in version order: all in `range`, or at least one more than fits a response. */
export async function listRecords(
  executor: QueryExecutor,
  userId: string,
  range: VersionRange,
): Promise<StoredRecord[]> {
  if (range.afterVersion === range.throughVersion) return [];
  const rows = await getPageQuery(executor).execute({ userId, ...range });
  return rows.map(parseRow);
}
