import {
  getChangedFields,
  getNextUpdatedAt,
  mergeItems,
  type Box,
  type BoxDetails,
  type BoxFields,
  type BoxStatus,
  type PhotoFile,
} from '@boxturtle/domain';
import { and, eq, ne, sql } from 'drizzle-orm';
import differenceBy from 'lodash/differenceBy';
import { setBoxStatus } from './boxStatusWrites';
import type { RecordWriter } from './recordWriter';
import { records } from './schema';

export interface BoxEdit {
  id: string;
  moveId: string;
  /** The box as the form loaded it; undefined for a new box. */
  initialBox: BoxDetails | undefined;
  fields: BoxFields;
  status: BoxStatus;
  photos: PhotoFile[];
}

export type BoxSaveResult = 'saved' | 'duplicateNumber';

async function isNumberInUse(writer: RecordWriter, edit: BoxEdit): Promise<boolean> {
  const rows = await writer.database
    .select({ id: records.id })
    .from(records)
    .where(
      and(
        eq(records.recordType, 'box'),
        eq(records.moveId, edit.moveId),
        eq(records.deleted, false),
        ne(records.id, edit.id),
        eq(sql`${records.data} ->> 'number'`, edit.fields.number),
      ),
    )
    .limit(1);
  return rows.length > 0;
}

async function saveFields(writer: RecordWriter, edit: BoxEdit): Promise<void> {
  const { id, moveId, initialBox, fields } = edit;
  if (!initialBox) {
    await writer.createRecord('box', id, { ...fields, moveId });
    return;
  }
  const changedFields = getChangedFields(initialBox, fields);
  if (changedFields.items) {
    const storedBox = await writer.getRecord('box', id);
    changedFields.items = mergeItems(initialBox.items, fields.items, storedBox.items);
  }
  await writer.updateRecord('box', id, changedFields);
}

async function savePhotos(writer: RecordWriter, edit: BoxEdit): Promise<void> {
  const { id: boxId, moveId, photos } = edit;
  const initialPhotos = edit.initialBox?.photos ?? [];
  for (const { id } of differenceBy(initialPhotos, photos, 'id')) {
    await writer.deleteRecord('boxPhoto', id);
  }
  // Photos are sorted by `createdAt`, so each gets a later value than its predecessor.
  let createdAt = initialPhotos.at(-1)?.createdAt;
  for (const { id, width, height, bytes } of differenceBy(photos, initialPhotos, 'id')) {
    createdAt = getNextUpdatedAt(createdAt, writer.now);
    await writer.createRecord('boxPhoto', id, { moveId, boxId, width, height, bytes, createdAt });
  }
}

/**
 * Writes what differs from `edit.initialBox`. Writes nothing when a new or changed number is in
 * use; a duplicate that sync or Undo created does not block other edits.
 */
export async function saveBox(writer: RecordWriter, edit: BoxEdit): Promise<BoxSaveResult> {
  const { initialBox, fields, status } = edit;
  const isNumberChanged = fields.number !== initialBox?.number;
  if (isNumberChanged && (await isNumberInUse(writer, edit))) return 'duplicateNumber';

  await saveFields(writer, edit);
  await savePhotos(writer, edit);
  if (status !== (initialBox?.status ?? 'packed')) await setBoxStatus(writer, edit, status);
  return 'saved';
}

/** Sets the room of the box with each `id` to its `roomId`. */
export async function assignBoxRooms(
  writer: RecordWriter,
  assignments: Pick<Box, 'id' | 'roomId'>[],
): Promise<void> {
  for (const { id, roomId } of assignments) await writer.updateRecord('box', id, { roomId });
}
