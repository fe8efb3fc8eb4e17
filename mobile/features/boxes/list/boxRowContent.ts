import {
  BOX_STATUS_LABELS,
  formatCount,
  highlightMatches,
  parseSearchTerms,
  type BoxDetails,
  type BoxStatus,
  type TextSegment,
} from '@boxturtle/domain';
import compact from 'lodash/compact';
import type { BoxMatch } from '../../../repositories/boxSearch';

export interface BoxRowContent {
  title: TextSegment[];
  subtitle: string;
  /** The start of the row's accessibility label. */
  name: string;
}

export const DUPLICATE_NUMBER_LABEL = 'Number used twice';

const PREVIEW_ITEM_COUNT = 4;
const SEPARATOR: TextSegment = { text: ' – ', isMatch: false };

function formatItemPreview({ items }: BoxDetails): string {
  if (items.length === 0) return 'No items listed';
  return `${formatCount(items.length, 'item')} · ${items.slice(0, PREVIEW_ITEM_COUNT).join(', ')}`;
}

export function describeBox(box: BoxDetails): BoxRowContent {
  return {
    title: [{ text: box.room.name, isMatch: false }],
    subtitle: formatItemPreview(box),
    name: `Box ${box.number}, ${box.room.name}, ${formatCount(box.items.length, 'item')}`,
  };
}

/** The title reads "coffee maker – Box 7 – Kitchen"; a number or room match has no first part. */
export function describeMatch(
  box: BoxDetails,
  { field, text }: BoxMatch,
  query: string,
): BoxRowContent {
  const terms = parseSearchTerms(query);
  const title = [
    ...(text === '' ? [] : [...highlightMatches(text, terms), SEPARATOR]),
    { text: `Box ${box.number}`, isMatch: field === 'number' },
    SEPARATOR,
    ...highlightMatches(box.room.name, field === 'room' ? terms : []),
  ];
  return {
    title,
    subtitle: field === 'notes' ? 'Found in the notes' : formatItemPreview(box),
    name: title.map((segment) => segment.text).join(''),
  };
}

export function formatRowLabel(
  box: BoxDetails,
  { name }: BoxRowContent,
  status: BoxStatus | undefined,
): string {
  return compact([
    name,
    box.fragile && 'Fragile',
    status && BOX_STATUS_LABELS[status],
    box.hasDuplicateNumber && DUPLICATE_NUMBER_LABEL,
  ]).join(', ');
}
