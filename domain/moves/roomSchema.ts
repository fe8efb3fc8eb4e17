import { boolean, object, string, type ObjectSchema } from 'yup';
import { createTextSchema } from '../text';
import { MAX_ROOM_NAME_LENGTH, ROOM_COLORS, ROOM_TYPES, type Room } from './room';

export type RoomValues = Pick<Room, 'name' | 'color' | 'roomType' | 'isOrigin'>;

/** Folds case, spacing, Unicode composition and the apostrophe variants of phone keyboards. */
function normalizeRoomName(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s'’]/g, '');
}

/** The name must differ from the name of each room in `otherRooms`. */
export function createRoomSchema(otherRooms: Pick<Room, 'name'>[]): ObjectSchema<RoomValues> {
  const usedNames = new Set(otherRooms.map((room) => normalizeRoomName(room.name)));
  return object({
    name: createTextSchema(MAX_ROOM_NAME_LENGTH)
      .required('Give the room a name')
      .test(
        'unique',
        'You already have a room with this name',
        (name) => !usedNames.has(normalizeRoomName(name)),
      ),
    color: string().oneOf(ROOM_COLORS).required(),
    roomType: string().oneOf(ROOM_TYPES).required(),
    isOrigin: boolean().required(),
  });
}
