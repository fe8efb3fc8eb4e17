import { buildBoxDetails } from '@boxturtle/domain';
import { buildBoxPhoto } from '../../../dev/samples/buildBoxPhoto';
import { buildBoxStatus, MOVE_ID } from '../../../dev/samples/recordBuilders';
import { saveBox } from '../boxWrites';
import { buildNumberedBox, openBoxStore } from './support/openBoxStore';

const FIELDS = { number: 1, roomId: 'kitchen', items: ['mugs'], fragile: false, notes: '' };
const BOX = buildNumberedBox(1, FIELDS);
const NO_RELATED_RECORDS = { rooms: [], statuses: [], photos: [] };
const [INITIAL_BOX] = buildBoxDetails({ ...NO_RELATED_RECORDS, boxes: [BOX] });

function createSave(fields, overrides = {}) {
  const edit = {
    id: BOX.id,
    moveId: MOVE_ID,
    initialBox: INITIAL_BOX,
    status: 'packed',
    photos: [],
  };
  return (writer) => saveBox(writer, { ...edit, fields: { ...FIELDS, ...fields }, ...overrides });
}

it.each([
  ['another box', {}, 'duplicateNumber'],
  ['a deleted box', { deleted: true }, 'saved'],
  ['a box of another move', { moveId: 'move-2' }, 'saved'],
])('checks a new box against the number of %s', async (_description, overrides, expectedResult) => {
  const { runWrite } = await openBoxStore([{ ...BOX, ...overrides }]);

  const result = await runWrite(createSave({}, { id: 'new', initialBox: undefined }));

  expect(result).toBe(expectedResult);
});

it('writes nothing when the changed number is in use', async () => {
  const { runWrite, readRecords } = await openBoxStore([BOX, buildNumberedBox(2)]);

  await runWrite(createSave({ number: 2, notes: 'Heavy' }));

  expect(await readRecords('box')).toContainEqual(BOX);
});

it('saves other edits of a box that already has a duplicate number', async () => {
  const { runWrite } = await openBoxStore([BOX, { ...BOX, id: 'other' }]);

  expect(await runWrite(createSave({ notes: 'Heavy' }))).toBe('saved');
});

it('keeps and flags both boxes when a restored box has a reused number', async () => {
  const { runWrite, readRecords } = await openBoxStore([
    { ...BOX, deleted: true },
    { ...BOX, id: 'other' },
  ]);

  await runWrite((writer) => writer.restoreRecord('box', BOX.id));

  const boxes = buildBoxDetails({ ...NO_RELATED_RECORDS, boxes: await readRecords('box') });
  expect(boxes.map((box) => box.hasDuplicateNumber)).toEqual([true, true]);
});

it('keeps fields and items that sync changed while the form was open', async () => {
  const { runWrite, readRecords } = await openBoxStore([
    { ...BOX, items: ['mugs', 'bowls'], fragile: true },
  ]);

  await runWrite(createSave({ items: ['mugs', 'whisk'] }));

  expect(await readRecords('box')).toMatchObject([
    { items: ['mugs', 'whisk', 'bowls'], fragile: true },
  ]);
});

it('keeps a status that sync changed while the form was open', async () => {
  const { runWrite, readRecords } = await openBoxStore([BOX], {
    boxStatus: [buildBoxStatus(BOX, 'loaded')],
  });

  await runWrite(createSave({ notes: 'Heavy' }));

  expect(await readRecords('boxStatus')).toMatchObject([{ status: 'loaded' }]);
});

it('deletes a removed photo and keeps one that sync added', async () => {
  const boxPhoto = ['removed', 'synced'].map((id) => buildBoxPhoto({ id, boxId: BOX.id }));
  const { runWrite, readRecords } = await openBoxStore([BOX], { boxPhoto });

  await runWrite(createSave({}, { initialBox: { ...INITIAL_BOX, photos: [boxPhoto[0]] } }));

  expect(await readRecords('boxPhoto')).toMatchObject([{ id: 'synced' }]);
});

it('preserves the order of photos that are added in one write', async () => {
  const { runWrite, readRecords } = await openBoxStore([BOX]);
  const photos = ['c', 'a', 'b'].map((id) => ({ id, width: 1280, height: 960, bytes: 8 }));

  await runWrite(createSave({}, { photos }));

  const storedPhotos = await readRecords('boxPhoto');
  const [box] = buildBoxDetails({ ...NO_RELATED_RECORDS, boxes: [BOX], photos: storedPhotos });
  expect(box.photos.map(({ id }) => id)).toEqual(['c', 'a', 'b']);
});
