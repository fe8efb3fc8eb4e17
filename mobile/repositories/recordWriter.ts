import {
  getNextUpdatedAt,
  type RecordByType,
  type RecordData,
  type RecordType,
} from '@boxturtle/domain';
import isEqual from 'lodash/isEqual';
import type { Database } from './database';
import { countRecords, findRecord } from './recordQueries';
import { convertChangeToRow, convertRowToRecord } from './recordRows';
import type { Transaction } from './recordStore';
import { assertWritePermitted, type WritePermissions } from './writePermissions';

/** Applies the user's edits within one transaction, and marks each changed record as pending. */
export class RecordWriter {
  readonly database: Database;

  constructor(
    private readonly transaction: Transaction,
    private readonly permissions: WritePermissions,
    readonly now: Date,
  ) {
    this.database = transaction.database;
  }

  createRecord<Type extends RecordType>(
    recordType: Type,
    id: string,
    data: RecordData<Type>,
  ): Promise<RecordByType[Type]> {
    return this.upsertRecord(recordType, id, data, data);
  }

  /** Merges `fields` into the stored version. Editing a deleted record restores it. */
  async updateRecord<Type extends RecordType>(
    recordType: Type,
    id: string,
    fields: Partial<RecordData<Type>>,
  ): Promise<RecordByType[Type]> {
    const previous = await this.getRecord(recordType, id);
    return this.saveVersion(recordType, previous, { ...previous, ...fields, deleted: false });
  }

  /** Like `updateRecord`, but starts from `defaults` when no record has `id`. */
  async upsertRecord<Type extends RecordType>(
    recordType: Type,
    id: string,
    defaults: RecordData<Type>,
    fields: Partial<RecordData<Type>>,
  ): Promise<RecordByType[Type]> {
    const previous = await findRecord(this.database, recordType, id);
    const version = { ...(previous ?? defaults), ...fields, id, deleted: false };
    return this.saveVersion(recordType, previous, version);
  }

  async deleteRecord(recordType: RecordType, id: string): Promise<void> {
    const previous = await this.getRecord(recordType, id);
    await this.saveVersion(recordType, previous, { ...previous, deleted: true });
  }

  async restoreRecord(recordType: RecordType, id: string): Promise<void> {
    await this.updateRecord(recordType, id, {});
  }

  /**
   * Reverts a delete. The free limits apply only when the result would exceed `countBeforeDelete`,
   * so a user who is over a limit after premium expires can still undo.
   */
  async restoreRecords(
    recordType: RecordType,
    ids: string[],
    countBeforeDelete: number,
  ): Promise<void> {
    const restoredCount = (await countRecords(this.database, recordType)) + ids.length;
    const isPremium = this.permissions.isPremium || restoredCount <= countBeforeDelete;
    const writer = new RecordWriter(this.transaction, { ...this.permissions, isPremium }, this.now);
    for (const id of ids) await writer.restoreRecord(recordType, id);
  }

  async getRecord<Type extends RecordType>(
    recordType: Type,
    id: string,
  ): Promise<RecordByType[Type]> {
    const record = await findRecord(this.database, recordType, id);
    if (!record) throw new RangeError(`no record has recordType "${recordType}" and id "${id}"`);
    return record;
  }

  private async saveVersion<Type extends RecordType>(
    recordType: Type,
    previous: RecordByType[Type] | undefined,
    version: { id: string; deleted: boolean; updatedAt?: string },
  ): Promise<RecordByType[Type]> {
    // A new updatedAt without a change would supersede real edits from other devices.
    if (previous && isEqual(previous, version)) return previous;

    const { id, deleted, updatedAt: previousUpdatedAt, ...data } = version;
    const updatedAt = getNextUpdatedAt(previousUpdatedAt, this.now);
    const row = convertChangeToRow({ recordType, id, updatedAt, deleted, data }, true);
    await assertWritePermitted(this.database, this.permissions, row, previous);
    await this.transaction.saveRows([row]);
    return convertRowToRecord(row);
  }
}
