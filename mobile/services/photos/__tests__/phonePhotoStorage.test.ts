import { Directory, File, Paths } from 'expo-file-system';
import { clearFileSystem, listFilePaths } from '../../__tests__/support/mockFileSystem';
import { openPhonePhotoStorage } from '../phonePhotoStorage';
import { UnreadableImageError } from '../photoStorage';
import { writePickedFile } from './support/mockImageManipulator';

jest.mock('expo-image-manipulator', () => jest.requireActual('./support/mockImageManipulator'));

const storage = openPhonePhotoStorage('photos');

afterEach(() => {
  jest.restoreAllMocks();
  clearFileSystem();
});

it('stores an imported photo and its thumbnail in the document directory', async () => {
  await storage.importPhoto('photo-1', writePickedFile());

  expect(listFilePaths(Paths.document)).toEqual([
    'photos/full/photo-1.jpg',
    'photos/thumbnail/photo-1.jpg',
  ]);
});

it('returns the size of the stored photo', async () => {
  const fileInfo = await storage.importPhoto('photo-1', writePickedFile());

  expect(fileInfo).toEqual({ width: 1280, height: 960, bytes: 58 });
});

it('leaves no cache file after an import', async () => {
  await storage.importPhoto('photo-1', writePickedFile());

  expect(listFilePaths(Paths.cache)).toEqual([]);
});

it('keeps a source file outside the cache', async () => {
  const sourceFile = new File(writePickedFile());
  await sourceFile.move(Paths.document);

  await storage.importPhoto('photo-1', sourceFile.uri);

  expect(sourceFile.exists).toBe(true);
});

it('leaves no file when the disk fills after the thumbnail is stored', async () => {
  const moveFile = File.prototype.move;
  jest
    .spyOn(File.prototype, 'move')
    .mockImplementationOnce(moveFile)
    .mockRejectedValueOnce(new Error('No space left'));

  await expect(storage.importPhoto('photo-1', writePickedFile())).rejects.toThrow('No space left');

  expect([...listFilePaths(Paths.document), ...listFilePaths(Paths.cache)]).toEqual([]);
});

it.each([
  ['full', '{"width":1280,"height":960}'],
  ['thumbnail', '{"width":200,"height":150,"format":"jpeg","compress":0.7}'],
])('stores the %s variant of a downloaded photo', async (variant, expectedContent) => {
  await storage.writePhoto('photo-1', new TextEncoder().encode('{"width":1280,"height":960}'));

  const bytes = await storage.readPhoto('photo-1', variant);

  expect(Buffer.from(bytes).toString()).toBe(expectedContent);
});

it('leaves no file for an undecodable download', async () => {
  await expect(storage.writePhoto('photo-1', Uint8Array.of(0))).rejects.toThrow(
    UnreadableImageError,
  );

  expect([...listFilePaths(Paths.document), ...listFilePaths(Paths.cache)]).toEqual([]);
});

it('finds a photo after the document directory moves', async () => {
  await storage.importPhoto('photo-1', writePickedFile());
  const movedDirectory = new Directory('file:///mock/updated/');
  movedDirectory.create({ intermediates: true });
  await new Directory(Paths.document, 'photos').move(movedDirectory);
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(movedDirectory);

  const uri = await storage.getPhotoUri('photo-1', 'thumbnail');

  expect(uri).toBe('file:///mock/updated/photos/thumbnail/photo-1.jpg');
});

it.each(['readPhoto', 'getPhotoUri'])('%s returns null for an absent photo', async (method) => {
  expect(await storage[method]('photo-1', 'full')).toBeNull();
});

it('lists only the photos of its own directory', async () => {
  await storage.importPhoto('photo-1', writePickedFile());

  expect(await storage.listPhotoIds()).toEqual(['photo-1']);
  expect(await openPhonePhotoStorage('other-account').listPhotoIds()).toEqual([]);
});

it('deletes both variants', async () => {
  await storage.importPhoto('photo-1', writePickedFile());

  await storage.deletePhoto('photo-1');

  expect(listFilePaths(Paths.document)).toEqual([]);
});

it('rejects a photoId with a path separator', async () => {
  await expect(storage.readPhoto('../photo-1', 'full')).rejects.toThrow(RangeError);
});
