import { formatBoxLink } from '@boxturtle/domain';
import {
  buildBox,
  buildBoxStatus,
  buildMove,
  buildRoom,
} from '../../../dev/samples/recordBuilders';
import { enterText, pressButton } from '../../support/interactions';
import { openMoveDayBoard, scanCode } from '../../support/moveDay';

function buildLongTextRecords() {
  const room = buildRoom({ name: 'Upstairs guest room and office', color: 'violet' });
  const boxes = [99_999, 10_000, 125].map((number) =>
    buildBox({
      id: `box-${number}`,
      number,
      roomId: room.id,
      fragile: true,
      items: Array(200).fill('Plate'),
    }),
  );
  return {
    move: [buildMove()],
    room: [room],
    box: boxes,
    boxStatus: [buildBoxStatus(boxes[2], 'unloaded')],
  };
}

async function openScanner(page) {
  await openMoveDayBoard(page);
  await pressButton(page, 'Scan boxes');
}

async function scanOnMoveDay(page, text) {
  await openScanner(page);
  await scanCode(page, text);
}

export default [
  { name: 'board', navigate: openMoveDayBoard },
  { name: 'board-long-text', records: buildLongTextRecords(), navigate: openMoveDayBoard },
  { name: 'board-empty', records: { move: [buildMove()] }, navigate: openMoveDayBoard },
  {
    name: 'board-missing-boxes',
    navigate: async (page) => {
      await openMoveDayBoard(page);
      await pressButton(page, /^Still on the truck/);
    },
  },
  { name: 'scan-unloaded', navigate: (page) => scanOnMoveDay(page, formatBoxLink('move-1-box-9')) },
  {
    name: 'scan-skipped-long-text',
    records: buildLongTextRecords(),
    navigate: (page) => scanOnMoveDay(page, formatBoxLink('box-99999')),
  },
  { name: 'scan-foreign-code', navigate: (page) => scanOnMoveDay(page, 'Lunch menu') },
  {
    name: 'scan-typed-number',
    navigate: async (page) => {
      await openScanner(page);
      await pressButton(page, 'Type number');
      await enterText(page, 'Number on the box', '99');
      await pressButton(page, 'Use this number');
    },
  },
].map((state) => ({ ...state, isPremium: true }));
