import { RECORD_TYPES } from '@boxturtle/domain';
import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/**
 * Every synced record, in the shape of a `Change`. `data` is JSON, so fields written by a newer
 * app version survive an edit in an older one.
 */
export const records = sqliteTable(
  'records',
  {
    recordType: text('record_type', { enum: RECORD_TYPES }).notNull(),
    id: text('id').notNull(),
    /** Equals `id` for a move. */
    moveId: text('move_id').notNull(),
    updatedAt: text('updated_at').notNull(),
    deleted: integer('deleted', { mode: 'boolean' }).notNull(),
    /** True until the server has acknowledged this version. */
    pending: integer('pending', { mode: 'boolean' }).notNull(),
    data: text('data', { mode: 'json' }).$type<Record<string, unknown>>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.recordType, table.id] })],
);

export type RecordRow = typeof records.$inferSelect;
