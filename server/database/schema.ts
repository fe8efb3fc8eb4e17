import { RECORD_TYPES, STORES } from '@boxturtle/domain';
import {
  bigint,
  boolean,
  customType,
  integer,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

// Column types for queries. Keys, indexes and constraints are declared in migrations.ts.

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const users = pgTable('users', {
  id: uuid('id').notNull().defaultRandom(),
  email: text('email').notNull(),
  /** The highest `records.version` of this user. */
  syncVersion: bigint('sync_version', { mode: 'number' }).notNull().default(0),
  latestPushId: uuid('latest_push_id'),
  recordCount: integer('record_count').notNull().default(0),
});

export const sessions = pgTable('sessions', {
  tokenHash: text('token_hash').notNull(),
  userId: uuid('user_id').notNull(),
  lastUsedAt: timestamp('last_used_at', { withTimezone: true }).notNull(),
});

export const signInCodes = pgTable('sign_in_codes', {
  emailHash: text('email_hash').notNull(),
  codeHash: text('code_hash').notNull(),
  attemptCount: integer('attempt_count').notNull(),
  expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
});

export const rateLimits = pgTable('rate_limits', {
  key: text('key').notNull(),
  requestCount: integer('request_count').notNull(),
  resetAt: timestamp('reset_at', { withTimezone: true }).notNull(),
});

export const records = pgTable('records', {
  userId: uuid('user_id').notNull(),
  /** Server time of the write; `updatedAt` comes from a device's clock. */
  storedAt: timestamp('stored_at', { withTimezone: true }).notNull(),
  recordType: text('record_type', { enum: RECORD_TYPES }).notNull(),
  id: text('id').notNull(),
  updatedAt: text('updated_at').notNull(),
  deleted: boolean('deleted').notNull(),
  /** JSON text. `jsonb` would reorder keys and reject NUL and lone surrogates. */
  data: text('data').notNull(),
  version: bigint('version', { mode: 'number' }).notNull(),
  /** Size of the whole change as JSON. */
  byteCount: integer('byte_count').notNull(),
  /** Copies of `data.moveId` and `data.boxId`, for `deleteExpiredPhotos`. */
  moveId: text('move_id'),
  boxId: text('box_id'),
});

export const pushes = pgTable('pushes', {
  userId: uuid('user_id').notNull(),
  id: uuid('id').notNull(),
  createdAt: timestamp('created_at', { withTimezone: true }).notNull(),
});

export const photos = pgTable('photos', {
  userId: uuid('user_id').notNull(),
  id: text('id').notNull(),
  content: bytea('content').notNull(),
  uploadedAt: timestamp('uploaded_at', { withTimezone: true }).notNull(),
});

export const purchases = pgTable('purchases', {
  store: text('store', { enum: STORES }).notNull(),
  purchaseId: text('purchase_id').notNull(),
  userId: uuid('user_id').notNull(),
  purchaseToken: text('purchase_token').notNull(),
  productId: text('product_id').notNull(),
  expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
  verifiedAt: timestamp('verified_at', { withTimezone: true }).notNull(),
});

export const schemaMigrations = pgTable('schema_migrations', {
  version: integer('version').notNull(),
});
