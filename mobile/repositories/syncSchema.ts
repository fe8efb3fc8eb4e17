import type { RecordType, RejectionReason } from '@boxturtle/domain';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

// These tables are device-local. An insert replaces the row that has the same key.

/** Versions that the server refused. The record stays pending; an edit makes the row obsolete. */
export const rejectedChanges = sqliteTable('rejected_changes', {
  recordType: text('record_type').$type<RecordType>().notNull(),
  id: text('id').notNull(),
  updatedAt: text('updated_at').notNull(),
  reason: text('reason').$type<RejectionReason>().notNull(),
});

export type Rejection = typeof rejectedChanges.$inferSelect;

/** Pulled changes that failed `isValidChange`, kept for a later app version. */
export const quarantinedChanges = sqliteTable('quarantined_changes', {
  recordType: text('record_type').$type<RecordType>().notNull(),
  id: text('id').notNull(),
  updatedAt: text('updated_at').notNull(),
  deleted: integer('deleted', { mode: 'boolean' }).notNull(),
  data: text('data', { mode: 'json' }).$type<Record<string, unknown>>().notNull(),
});

/** The outcome of a photo's upload or download. A photo without a row awaits its transfer. */
export const photoTransfers = sqliteTable('photo_transfers', {
  photoId: text('photo_id').notNull(),
  cloudAssetId: text('cloud_asset_id'),
  rejectionReason: text('rejection_reason').$type<RejectionReason>(),
});

export type PhotoTransfer = typeof photoTransfers.$inferInsert;
