import { buildBox, buildMove, buildRoom } from '../../../dev/samples/recordBuilders';
import { pressByRole } from '../../support/interactions';
import { openExports, openLabels } from '../../support/printing';

const LONGEST_ROOM = buildRoom({ name: 'Grandma’s upstairs sewing room', color: 'orange' });
const ITEMS = ['Sewing machine', 'pins & needles', 'quilting squares', 'pinking shears', 'buttons'];

export default [
  { name: 'plain', navigate: openLabels },
  {
    name: 'start-cell',
    navigate: async (page) => {
      await openLabels(page);
      await pressByRole(page, 'radio', /^Avery 5163/);
      await pressByRole(page, 'radio', 'Start at label 5');
    },
  },
  {
    name: 'longest-text',
    records: {
      move: [buildMove()],
      room: [LONGEST_ROOM],
      box: [buildBox({ number: 99_999, roomId: LONGEST_ROOM.id, items: ITEMS, fragile: true })],
    },
    navigate: async (page) => {
      await openLabels(page);
      await pressByRole(page, 'switch', /^List the first items/);
    },
  },
  {
    name: 'door-signs',
    navigate: async (page) => {
      await openLabels(page);
      await pressByRole(page, 'radio', 'Door signs');
    },
  },
  { name: 'empty', records: { move: [buildMove()] }, navigate: openLabels },
  { name: 'exports', navigate: openExports },
  { name: 'exports-empty', records: { move: [buildMove()] }, navigate: openExports },
];
