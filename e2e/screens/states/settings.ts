import { buildMove, buildRoom, getDateFromToday } from '../../../dev/samples/recordBuilders';
import { buildSampleMove } from '../../../dev/samples/sampleMove';
import { openMenuEntry, pressButton, pressByRole } from '../../support/interactions';

const LONGEST_MOVE_NAME = 'Grandma Wilhelmina’s move to Walla Walla';
const LONGEST_ROOM_NAME = 'Wilhelmina’s woodworking space';

function buildRecords({ extraMoves = [], extraRooms = [] }) {
  const records = buildSampleMove();
  return {
    ...records,
    move: [...records.move, ...extraMoves],
    room: [...records.room, ...extraRooms],
  };
}

const MULTIPLE_MOVE_RECORDS = buildRecords({
  extraMoves: [
    buildMove({ id: 'move-2', name: LONGEST_MOVE_NAME, moveType: 'downsizing' }),
    buildMove({
      id: 'move-3',
      name: 'Freshman year',
      moveType: 'college',
      movingDate: getDateFromToday(-140),
    }),
  ],
});

async function openSettings(page, rowName) {
  await openMenuEntry(page, /^Settings/);
  if (rowName) await pressButton(page, rowName);
}

export default [
  { name: 'overview', navigate: openSettings },
  { name: 'date', navigate: (page) => openSettings(page, /^Moving date/) },
  {
    name: 'move-type',
    navigate: async (page) => {
      await openSettings(page, /^Move type/);
      await pressByRole(page, 'radio', /^House to house/);
    },
  },
  {
    name: 'rooms',
    records: buildRecords({
      extraRooms: [buildRoom({ name: LONGEST_ROOM_NAME, roomType: 'garage', isOrigin: false })],
    }),
    navigate: (page) => openSettings(page, /^Rooms/),
  },
  {
    name: 'room-deletion',
    navigate: async (page) => {
      await openSettings(page, /^Rooms/);
      await pressButton(page, 'Delete Kitchen');
    },
  },
  { name: 'moves-single', navigate: (page) => pressButton(page, /switch move$/) },
  { name: 'moves-choice', records: MULTIPLE_MOVE_RECORDS },
  {
    name: 'moves-read-only',
    records: MULTIPLE_MOVE_RECORDS,
    navigate: async (page) => {
      await pressButton(page, 'Make it my active move');
      await pressButton(page, /switch move$/);
    },
  },
];
