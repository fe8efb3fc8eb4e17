import isEqual from 'lodash/isEqual';
import type { Household, Move } from '../moves';
import { DEFAULT_ESSENTIALS } from './defaultEssentials';
import type { EssentialCategory, EssentialItem, EssentialItemRecord } from './essentialItem';

function isCategoryApplicable(category: EssentialCategory, household: Household): boolean {
  if (category === 'kids') return household.hasKids;
  if (category === 'pets') return household.hasPets;
  return true;
}

function convertRecordToItem(record: EssentialItemRecord): EssentialItem {
  const { id, moveId, defaultKey, category, name, packed } = record;
  return { id, moveId, defaultKey, category, name, packed };
}

function createDefaultItems(moveId: string): EssentialItem[] {
  return DEFAULT_ESSENTIALS.map(({ key, category, name }) => ({
    id: `${moveId}:${key}`,
    moveId,
    defaultKey: key,
    category,
    name,
    packed: false,
  }));
}

/**
 * Returns the default items of `move` with their stored edits, then its custom items. `records`
 * must include deleted records. A default item that does not apply to the household is omitted
 * unless it is packed or edited.
 */
export function generateEssentials(move: Move, records: EssentialItemRecord[]): EssentialItem[] {
  const defaultsById = new Map(createDefaultItems(move.id).map((item) => [item.id, item]));
  const itemsById = new Map(defaultsById);
  for (const record of records.filter(({ moveId }) => moveId === move.id)) {
    if (record.deleted) itemsById.delete(record.id);
    else itemsById.set(record.id, convertRecordToItem(record));
  }
  return [...itemsById.values()].filter(
    (item) =>
      isCategoryApplicable(item.category, move) || !isEqual(item, defaultsById.get(item.id)),
  );
}
