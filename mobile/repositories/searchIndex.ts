import { buildIndexText, type Box, type Room } from '@boxturtle/domain';
import { sql } from 'drizzle-orm';
import uniq from 'lodash/uniq';
import type { Database } from './database';
import { matchAnyValue } from './matchAnyValue';
import { findRecords } from './recordQueries';
import { convertRowToRecord } from './recordRows';
import type { RecordRow } from './schema';

export type SearchField = 'item' | 'notes' | 'room';

interface SearchEntry {
  field: SearchField;
  /** Empty for a room, whose name is in its own record. */
  sourceText: string;
  indexText: string;
}

/** The leading space makes every word start a space followed by the word. */
function buildColumnText(text: string): string {
  return ` ${buildIndexText(text)}`;
}

function createEntry(field: SearchField, sourceText: string): SearchEntry {
  return { field, sourceText, indexText: buildColumnText(sourceText) };
}

function listEntries(box: Box, roomIndexText: string): SearchEntry[] {
  return [
    ...uniq(box.items).map((item) => createEntry('item', item)),
    ...(box.notes === '' ? [] : [createEntry('notes', box.notes)]),
    { field: 'room', sourceText: '', indexText: roomIndexText },
  ];
}

async function deleteBoxEntries(database: Database, boxes: Box[]): Promise<void> {
  const boxIds = boxes.map((box) => box.id);
  await database.run(sql`DELETE FROM search_entries WHERE ${matchAnyValue(sql`box_id`, boxIds)}`);
}

/** A box whose room has not arrived gets its room's text later, from `updateRoomEntries`. */
async function insertBoxEntries(database: Database, boxes: Box[]): Promise<void> {
  const rooms = await findRecords(database, 'room', uniq(boxes.map((box) => box.roomId)));
  const textsByRoomId = new Map(rooms.map((room) => [room.id, buildColumnText(room.name)]));
  const entries = boxes.flatMap((box) => {
    const { id: boxId, number, moveId, roomId } = box;
    const roomIndexText = textsByRoomId.get(roomId) ?? '';
    const boxColumns = { boxId, number, moveId, roomId, roomIndexText };
    return listEntries(box, roomIndexText).map((entry) => ({ ...entry, ...boxColumns }));
  });
  await database.run(sql`
    INSERT INTO search_entries
      (index_text, room_index_text, field, box_number, move_id, room_id, box_id, source_text)
    SELECT value ->> 'indexText', value ->> 'roomIndexText', value ->> 'field', value ->> 'number',
      value ->> 'moveId', value ->> 'roomId', value ->> 'boxId', value ->> 'sourceText'
    FROM json_each(${JSON.stringify(entries)})`);
}

async function updateRoomEntries(database: Database, rooms: Room[]): Promise<void> {
  const textsByRoomId = Object.fromEntries(
    rooms.map((room) => [room.id, buildColumnText(room.name)]),
  );
  await database.run(sql`
    WITH rooms AS MATERIALIZED (SELECT key, value FROM json_each(${JSON.stringify(textsByRoomId)}))
    UPDATE search_entries
    SET room_index_text = rooms.value, index_text = iif(field = 'room', rooms.value, index_text)
    FROM rooms
    WHERE room_id = rooms.key AND room_index_text <> rooms.value`);
}

/** Indexes the boxes and rooms in `savedRows`. The statement count does not depend on their number. */
export async function updateSearchIndex(database: Database, savedRows: RecordRow[]): Promise<void> {
  const selectLatestRows = (recordType: RecordRow['recordType']): RecordRow[] => {
    const rows = savedRows.filter((row) => row.recordType === recordType);
    return [...new Map(rows.map((row) => [row.id, row])).values()];
  };
  const rooms = selectLatestRows('room').map(convertRowToRecord<'room'>);
  const boxes = selectLatestRows('box').map(convertRowToRecord<'box'>);
  const searchableBoxes = boxes.filter((box) => !box.deleted);

  if (rooms.length > 0) await updateRoomEntries(database, rooms);
  if (boxes.length > 0) await deleteBoxEntries(database, boxes);
  if (searchableBoxes.length > 0) await insertBoxEntries(database, searchableBoxes);
}
