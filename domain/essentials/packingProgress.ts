import { addDays, type CalendarDate } from '../dates';
import { ESSENTIAL_CATEGORY_LABELS, type EssentialItem } from './essentialItem';

const PACK_BY_DAY_OFFSET = -2;

export function getPackByDate(movingDate: CalendarDate): CalendarDate {
  return addDays(movingDate, PACK_BY_DAY_OFFSET);
}

export function countPackedItems(items: EssentialItem[]): number {
  return items.filter((item) => item.packed).length;
}

/** Returns a message when packing `item` completes its category or all of `items`. */
export function getPackingCompletionMessage(
  items: EssentialItem[],
  item: EssentialItem,
): string | undefined {
  const unpackedItems = items.filter((other) => other.id !== item.id && !other.packed);
  if (unpackedItems.length === 0) return 'Your bag is packed. Keep it off the truck.';
  if (unpackedItems.some((other) => other.category === item.category)) return undefined;
  return `${ESSENTIAL_CATEGORY_LABELS[item.category]}: all in the bag.`;
}
