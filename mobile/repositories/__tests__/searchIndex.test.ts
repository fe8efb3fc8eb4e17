import { buildRoom } from '../../../dev/samples/recordBuilders';
import { buildNumberedBox, openBoxStore } from './support/openBoxStore';

const LAMP_BOX = buildNumberedBox(1, { items: ['lamp'] });

it('replaces the entries of an edited box', async () => {
  const { runWrite, findBoxIds } = await openBoxStore([LAMP_BOX]);

  await runWrite((writer) => writer.updateRecord('box', 'box-1', { items: ['vase'] }));

  expect(await findBoxIds('lamp')).toEqual([]);
  expect(await findBoxIds('vase')).toEqual(['box-1']);
});

it.each(['lamp', 'kitchen', '1'])('omits a deleted box from the results for %j', async (query) => {
  const { runWrite, findBoxIds } = await openBoxStore([LAMP_BOX]);

  await runWrite((writer) => writer.deleteRecord('box', 'box-1'));

  expect(await findBoxIds(query)).toEqual([]);
});

it('indexes a restored box', async () => {
  const { runWrite, findBoxIds } = await openBoxStore([{ ...LAMP_BOX, deleted: true }]);

  await runWrite((writer) => writer.restoreRecord('box', 'box-1'));

  expect(await findBoxIds('lamp')).toEqual(['box-1']);
});

it('replaces the name of a renamed room', async () => {
  const { runWrite, findBoxIds } = await openBoxStore([LAMP_BOX]);

  await runWrite((writer) => writer.updateRecord('room', 'kitchen', { name: 'Pantry' }));

  expect(await findBoxIds('kitchen')).toEqual([]);
  expect(await findBoxIds('pantry')).toEqual(['box-1']);
  expect(await findBoxIds('pantry lamp')).toEqual(['box-1']);
});

it('indexes a room that arrives after its box', async () => {
  const { saveRecords, findBoxIds } = await openBoxStore([{ ...LAMP_BOX, roomId: 'attic' }]);

  await saveRecords({ room: [buildRoom({ id: 'attic', name: 'Attic' })] });

  expect(await findBoxIds('attic')).toEqual(['box-1']);
});

it('indexes only the last version of a box in one batch', async () => {
  const { findBoxIds } = await openBoxStore([LAMP_BOX, { ...LAMP_BOX, items: ['vase'] }]);

  expect(await findBoxIds('lamp')).toEqual([]);
});

it('indexes a batch with more entries than SQLite has parameters', async () => {
  const items = Array.from({ length: 70 }, (_, index) => `item ${index}`);
  const boxes = Array.from({ length: 499 }, (_, index) => buildNumberedBox(index + 2, { items }));

  const { findBoxIds } = await openBoxStore([...boxes, LAMP_BOX]);

  expect(await findBoxIds('lamp')).toEqual(['box-1']);
});

it('rolls the index back with its transaction', async () => {
  const { runWrite, findBoxIds } = await openBoxStore([LAMP_BOX]);

  const write = runWrite(async (writer) => {
    await writer.updateRecord('box', 'box-1', { items: ['vase'] });
    throw new Error('simulated failure');
  });

  await expect(write).rejects.toThrow('simulated failure');
  expect(await findBoxIds('lamp')).toEqual(['box-1']);
});
