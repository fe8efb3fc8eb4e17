import { buildRoom } from '../../../dev/samples/recordBuilders';
import { inferRoomType } from '../inferRoomType';
import { getLeastUsedRoomColor, ROOM_COLORS, ROOM_TYPE_LABELS } from '../room';
import { createRoomSchema } from '../roomSchema';

describe('inferRoomType', () => {
  it.each(Object.entries(ROOM_TYPE_LABELS))('infers %s from its label', (roomType, label) => {
    expect(inferRoomType(label)).toBe(roomType);
  });

  it.each([
    [' KITCHEN ', 'kitchen'],
    ['Bedroom2', 'bedroom'],
    ['Master bath', 'bathroom'],
    ['En-suite', 'bathroom'],
    ['Guest bedroom', 'guestRoom'],
    ['Guest bathroom', 'bathroom'],
    ['Bedroom closet', 'storage'],
    ['Baby’s room', 'kidsRoom'],
    ['Mia’s room', 'bedroom'],
    ["Dad's office", 'office'],
    ['Back yard', 'outdoor'],
    ['Garden shed', 'garage'],
    ['Hidden nook', 'other'],
    ['', 'other'],
  ])('maps "%s" to %s', (name, expected) => {
    expect(inferRoomType(name)).toBe(expected);
  });

  it.each(['Upstairs', 'Mia’s room'])('keeps currentType for "%s"', (name) => {
    expect(inferRoomType(name, 'kidsRoom')).toBe('kidsRoom');
  });
});

describe('getLeastUsedRoomColor', () => {
  it.each([
    [[], 'green'],
    [['green', 'blue'], 'violet'],
    [[...ROOM_COLORS, 'green', 'violet'], 'blue'],
  ])('given %j returns %s', (colors, expected) => {
    expect(getLeastUsedRoomColor(colors.map((color) => ({ color })))).toBe(expected);
  });
});

describe('createRoomSchema', () => {
  const schema = createRoomSchema([{ name: 'Mia’s room' }, { name: 'Café' }, { name: '🍳' }]);

  it.each([
    [' MIA’S  ROOM ', 'You already have a room with this name'],
    ["Mia's room", 'You already have a room with this name'],
    ['Cafe\u0301', 'You already have a room with this name'],
    ['  ', 'Give the room a name'],
    ['a'.repeat(31), 'Keep it to 30 characters (1 too many)'],
  ])('rejects the name "%s"', (name, message) => {
    expect(() => schema.validateSync(buildRoom({ name }))).toThrow(message);
  });

  it.each(['Mia’s room 2', '🛁', 'a'.repeat(30)])('accepts the name "%s"', (name) => {
    expect(schema.isValidSync(buildRoom({ name }))).toBe(true);
  });
});
