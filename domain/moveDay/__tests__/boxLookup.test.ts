import { buildBox, buildMove, MOVE_ID } from '../../../dev/samples/recordBuilders';
import { classifyLinkedBox, describeBoxLookupFailure } from '../boxLookup';

const BOX = buildBox({ number: 7, roomId: 'kitchen' });
const MOVE = buildMove();

it('finds a box of the current move', () => {
  expect(classifyLinkedBox(BOX, MOVE, MOVE_ID)).toEqual({ type: 'found', box: BOX });
});

it.each([
  ['a missing box', undefined, undefined, 'This box isn’t on your phone'],
  ['a box whose move has not synced', BOX, undefined, 'This box isn’t on your phone'],
  ['a deleted box', { ...BOX, deleted: true }, MOVE, 'Box 7 was deleted'],
  ['a box of a deleted move', BOX, { ...MOVE, deleted: true }, 'Box 7 is from a deleted move'],
  ['a box of another move', BOX, { ...MOVE, id: 'move-2' }, 'Box 7 is from another move'],
])('explains %s', (_, box, move, expectedTitle) => {
  const failure = classifyLinkedBox(box, move, MOVE_ID);

  expect(describeBoxLookupFailure(failure).title).toBe(expectedTitle);
});
