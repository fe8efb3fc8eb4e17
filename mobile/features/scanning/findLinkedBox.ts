import { classifyLinkedBox, parseBoxLink, type BoxLookup } from '@boxturtle/domain';
import type { Database } from '../../repositories/database';
import { findRecord } from '../../repositories/recordQueries';

export async function findLinkedBox(
  database: Database,
  boxId: string,
  currentMoveId: string,
): Promise<BoxLookup> {
  const box = await findRecord(database, 'box', boxId);
  const move = box && (await findRecord(database, 'move', box.moveId));
  return classifyLinkedBox(box, move, currentMoveId);
}

/** `text` is the content of any QR code. */
export async function findScannedBox(
  database: Database,
  text: string,
  currentMoveId: string,
): Promise<BoxLookup> {
  const boxId = parseBoxLink(text);
  if (boxId === undefined) return { type: 'foreignCode' };
  return findLinkedBox(database, boxId, currentMoveId);
}
