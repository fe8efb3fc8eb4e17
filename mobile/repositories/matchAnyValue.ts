import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** Like `inArray`, with one JSON parameter, so `values` can exceed SQLite's parameter limit. */
export function matchAnyValue(column: SQLWrapper, values: string[]): SQL {
  return sql`${column} IN (SELECT value FROM json_each(${JSON.stringify(values)}))`;
}
