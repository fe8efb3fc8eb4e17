import type { MoveType } from './move';
import type { RoomValues } from './roomSchema';

type PresetRoom = Omit<RoomValues, 'isOrigin'>;

const COLLEGE_ROOMS: PresetRoom[] = [
  { name: 'Bedroom', roomType: 'bedroom', color: 'violet' },
  { name: 'Bathroom', roomType: 'bathroom', color: 'teal' },
];

const APARTMENT_ROOMS: PresetRoom[] = [
  { name: 'Kitchen', roomType: 'kitchen', color: 'green' },
  { name: 'Living room', roomType: 'livingRoom', color: 'pink' },
  ...COLLEGE_ROOMS,
  { name: 'Storage closet', roomType: 'storage', color: 'orange' },
];

const HOUSE_ROOMS: PresetRoom[] = [
  ...APARTMENT_ROOMS,
  { name: 'Dining room', roomType: 'diningRoom', color: 'olive' },
  { name: 'Office', roomType: 'office', color: 'blue' },
  { name: 'Garage', roomType: 'garage', color: 'gray' },
];

const PRESET_ROOMS: Record<MoveType, PresetRoom[]> = {
  apartment: APARTMENT_ROOMS,
  house: HOUSE_ROOMS,
  longDistance: HOUSE_ROOMS,
  college: COLLEGE_ROOMS,
  downsizing: HOUSE_ROOMS,
  military: APARTMENT_ROOMS,
};

export function getPresetRooms(moveType: MoveType): RoomValues[] {
  return PRESET_ROOMS[moveType].map((room) => ({ ...room, isOrigin: true }));
}
