import { createFakePhotoFileSystem } from '../../../../dev/fakes/fakePhotoStorage';
import { createNodeDatabaseDriver } from '../../../../dev/fakes/nodeDatabaseDriver';
import { buildBoxPhoto } from '../../../../dev/samples/buildBoxPhoto';
import { seedRecords } from '../../../../dev/samples/seedRecords';
import { openRecordStore } from '../../../repositories/recordStore';
import { deleteObsoletePhotos } from '../deleteObsoletePhotos';
import { PhotoDraft } from '../photoDraft';

const SOURCE_URI = 'file:///picked/photo.jpg';
const SAVED_PHOTO = buildBoxPhoto({ id: 'saved', boxId: 'box-1' });

async function createDraft() {
  const storage = createFakePhotoFileSystem().openPhotoStorage('test');
  await storage.importPhoto(SAVED_PHOTO.id, SOURCE_URI);
  const onChange = jest.fn();
  const draft = new PhotoDraft(storage, [SAVED_PHOTO], onChange);
  return { storage, draft, getLastPhotoId: () => onChange.mock.lastCall[0].at(-1).id };
}

it('imports no more than five photos in total', async () => {
  const { storage, draft } = await createDraft();

  await Promise.all(Array.from({ length: 6 }, () => draft.importPhoto(SOURCE_URI)));

  expect(await storage.listPhotoIds()).toHaveLength(5);
});

it('deletes the file of a removed unsaved photo', async () => {
  const { storage, draft, getLastPhotoId } = await createDraft();
  await draft.importPhoto(SOURCE_URI);

  await draft.removePhoto(getLastPhotoId());

  expect(await storage.listPhotoIds()).toEqual(['saved']);
});

it('keeps the file of a removed saved photo', async () => {
  const { storage, draft } = await createDraft();

  await draft.removePhoto('saved');

  expect(await storage.listPhotoIds()).toEqual(['saved']);
});

it('commits a photo whose import is still running', async () => {
  const { draft } = await createDraft();
  const writeRecords = jest.fn().mockResolvedValue(true);

  await Promise.all([draft.importPhoto(SOURCE_URI), draft.commitPhotos(writeRecords)]);

  expect(writeRecords.mock.lastCall[0]).toHaveLength(2);
});

it('deletes a photo whose import is still running on discard', async () => {
  const { storage, draft } = await createDraft();

  await Promise.all([draft.importPhoto(SOURCE_URI), draft.deleteUnsavedFiles()]);

  expect(await storage.listPhotoIds()).toEqual(['saved']);
});

it.each([
  [true, 2],
  [false, 1],
])(
  'after a write that resolves to %s, a discard leaves %i files',
  async (isSaved, expectedCount) => {
    const { storage, draft } = await createDraft();
    await draft.importPhoto(SOURCE_URI);

    await Promise.all([draft.commitPhotos(async () => isSaved), draft.deleteUnsavedFiles()]);

    expect(await storage.listPhotoIds()).toHaveLength(expectedCount);
  },
);

it('deleteObsoletePhotos deletes an orphaned file but keeps the file of an open draft', async () => {
  const { storage, draft, getLastPhotoId } = await createDraft();
  const recordStore = await openRecordStore(await createNodeDatabaseDriver().openDatabase('test'));
  await seedRecords(recordStore, { boxPhoto: [SAVED_PHOTO] });
  await storage.importPhoto('orphaned', SOURCE_URI);
  await draft.importPhoto(SOURCE_URI);

  await deleteObsoletePhotos(recordStore, storage, new Date());

  expect(await storage.listPhotoIds()).toEqual(['saved', getLastPhotoId()]);
});
