import difference from 'lodash/difference';
import { getLengthError } from '../text';

export const MAX_ITEM_COUNT = 200;
export const MAX_ITEM_LENGTH = 80;

const LINE_BREAK = /[\r\n\u2028\u2029]/;
/** Text up to a separator. A comma in parentheses or between digits is not a separator. */
const ITEM_PATTERN = /(?:\([^()]*\)|\d,(?=\d)|[^,;\t•，；、،])+/g;
/** Leading bullets, check boxes and ordinals, as in "- [x] " or "2. ". */
const LIST_MARKERS = /^(?:(?:[-–—*+]|\d{1,3}[.)])(?: |$)|(?:[·◦▪●○☐☑✓✔]|\[[ xX]?\]) ?)+/;

export function hasLineBreak(text: string): boolean {
  return LINE_BREAK.test(text);
}

/** Splits typed or pasted `text` into item names, without list markers or blank entries. */
export function splitItemList(text: string): string[] {
  return text
    .split(LINE_BREAK)
    .flatMap((line) => line.match(ITEM_PATTERN) ?? [])
    .map((item) => item.replace(/\s+/g, ' ').trim().replace(LIST_MARKERS, ''))
    .filter((item) => item !== '');
}

interface ItemAppendResult {
  items: string[];
  /** The entries that exceed a limit, as a list that the user can correct. */
  rejectedText: string;
  /** The inline message for the first rejected entry. */
  error: string | undefined;
}

/** Appends each entry of `text` that fits `MAX_ITEM_LENGTH` and `MAX_ITEM_COUNT`. */
export function appendItems(currentItems: string[], text: string): ItemAppendResult {
  const items = [...currentItems];
  const rejectedItems: string[] = [];
  let error: string | undefined;
  for (const item of splitItemList(text)) {
    const itemError =
      items.length >= MAX_ITEM_COUNT
        ? `A box holds up to ${MAX_ITEM_COUNT} items. Put the rest in another box.`
        : getLengthError(item, MAX_ITEM_LENGTH);
    if (itemError === undefined) items.push(item);
    else rejectedItems.push(item);
    error ??= itemError;
  }
  return { items, rejectedText: rejectedItems.join(', '), error };
}

/** Three-way merge: applies to `editedItems` what changed from `initialItems` to `storedItems`. */
export function mergeItems(
  initialItems: string[],
  editedItems: string[],
  storedItems: string[],
): string[] {
  const removedItems = difference(initialItems, storedItems);
  const addedItems = difference(storedItems, initialItems, editedItems);
  return [...difference(editedItems, removedItems), ...addedItems];
}
