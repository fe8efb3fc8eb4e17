import { resolveMoveOptions } from '../moveOptions';

const APARTMENT_ROOM_TYPES = ['kitchen', 'livingRoom', 'bedroom', 'bathroom', 'storage'];
const HOUSE_ROOM_TYPES = [...APARTMENT_ROOM_TYPES, 'diningRoom', 'office', 'garage'];

it.each([
  ['apartment', APARTMENT_ROOM_TYPES],
  ['military', APARTMENT_ROOM_TYPES],
  ['house', HOUSE_ROOM_TYPES],
  ['longDistance', HOUSE_ROOM_TYPES],
  ['downsizing', HOUSE_ROOM_TYPES],
  ['college', ['bedroom', 'bathroom']],
])('presets the rooms for moveType %s', (moveType, expected) => {
  const { rooms } = resolveMoveOptions({ moveType }, 'USD');

  expect(rooms.map((room) => room.roomType)).toEqual(expected);
});

it('keeps an emptied room list', () => {
  expect(resolveMoveOptions({ moveType: 'house', rooms: [] }, 'USD').rooms).toEqual([]);
});

it.each([
  ['apartment', { hasKids: true, hasPets: true, hasVehicle: true }],
  ['college', { hasKids: false, hasPets: false, hasVehicle: true, hiresMovers: false }],
])('presets the household for moveType %s', (moveType, expected) => {
  expect(resolveMoveOptions({ moveType }, 'USD').household).toMatchObject(expected);
});

it('overrides only the edited household options', () => {
  const edits = { moveType: 'college', household: { hasPets: true } };

  const { household } = resolveMoveOptions(edits, 'USD');

  expect(household).toMatchObject({ hasKids: false, hasPets: true });
});

it.each([
  ['EUR', 'EUR'],
  ['XXX', 'USD'],
  [null, 'USD'],
])('resolves the device currency %s to %s', (deviceCurrencyCode, expected) => {
  expect(resolveMoveOptions({}, deviceCurrencyCode).currency).toBe(expected);
});
