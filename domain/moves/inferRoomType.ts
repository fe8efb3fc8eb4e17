import { normalizeSearchText } from '../search/normalizeSearchText';
import type { RoomType } from './room';

/** In order of precedence: "Guest bathroom" is a bathroom, and "Guest bedroom" a guest room. */
const NAME_PATTERNS: [RoomType, RegExp][] = [
  ['bathroom', /\b(bath(room)?s?|(rest|wash|powder) ?room|toilet|shower|en ?suite|wc)\b/],
  ['storage', /\b(storage|store ?room|closets?|attic|basement|cellar)\b/],
  ['laundry', /\b(laundry|utility)\b/],
  ['garage', /\b(garage|workshop|shed|carport)\b/],
  ['office', /\b(office|study|library|workspace)\b/],
  ['outdoor', /\b(outdoors?|outside|patio|balcony|porch|deck|terrace|garden|(back|front)?yard)\b/],
  ['kitchen', /\b(kitchen(ette)?|pantry)\b/],
  ['guestRoom', /\b(guests?|guestroom|spare)\b/],
  ['kidsRoom', /\b((kid|child|children|baby|boy|girl|toddler)s?|nursery|play ?room)\b/],
  ['livingRoom', /\b(living(room)?|lounge|den|(family|sitting|great|front|tv) room)\b/],
  ['diningRoom', /\b(dining(room)?|dinette|breakfast)\b/],
  ['bedroom', /\b(bed(room)?s?|master|primary|dorm)\b/],
];

/** Matches, for example, "Mia’s room". */
const POSSESSIVE_NAME_PATTERN = /['’]s?\s+room\b/i;

/** Returns the type that `name` states; a name that states none keeps `currentType`. */
export function inferRoomType(name: string, currentType: RoomType = 'other'): RoomType {
  const words = normalizeSearchText(name).replace(/\d/g, ' ');
  const [roomType = currentType] = NAME_PATTERNS.find(([, pattern]) => pattern.test(words)) ?? [];
  return roomType === 'other' && POSSESSIVE_NAME_PATTERN.test(name) ? 'bedroom' : roomType;
}
