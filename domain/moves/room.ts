import countBy from 'lodash/countBy';
import minBy from 'lodash/minBy';
import type { MoveChildMetadata } from '../records/recordMetadata';

export const ROOM_TYPES = [
  'kitchen',
  'livingRoom',
  'diningRoom',
  'bedroom',
  'kidsRoom',
  'guestRoom',
  'bathroom',
  'office',
  'laundry',
  'garage',
  'storage',
  'outdoor',
  'other',
] as const;
export type RoomType = (typeof ROOM_TYPES)[number];

export const ROOM_TYPE_LABELS: Record<RoomType, string> = {
  kitchen: 'Kitchen',
  livingRoom: 'Living room',
  diningRoom: 'Dining room',
  bedroom: 'Bedroom',
  kidsRoom: 'Kids’ room',
  guestRoom: 'Guest room',
  bathroom: 'Bathroom',
  office: 'Office',
  laundry: 'Laundry',
  garage: 'Garage',
  storage: 'Storage',
  outdoor: 'Outdoors',
  other: 'Other',
};

/** Token names; the theme maps each to a light, a dark and a print color. */
export const ROOM_COLORS = [
  'green',
  'violet',
  'blue',
  'pink',
  'teal',
  'orange',
  'olive',
  'gray',
] as const;
export type RoomColor = (typeof ROOM_COLORS)[number];

export const MAX_ROOM_NAME_LENGTH = 30;

export interface Room extends MoveChildMetadata {
  name: string;
  color: RoomColor;
  roomType: RoomType;
  /** True for a room of the old home, which gets a packing task. */
  isOrigin: boolean;
  sortIndex: number;
}

/** A tie resolves to the earliest color in `ROOM_COLORS`. */
export function getLeastUsedRoomColor(rooms: Pick<Room, 'color'>[]): RoomColor {
  const roomCounts = countBy(rooms, (room) => room.color);
  return minBy(ROOM_COLORS, (color) => roomCounts[color] ?? 0) ?? ROOM_COLORS[0];
}
