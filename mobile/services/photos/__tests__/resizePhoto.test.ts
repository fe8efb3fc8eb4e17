import { File } from 'expo-file-system';
import { UnreadableImageError } from '../photoStorage';
import { resizePhoto } from '../resizePhoto';
import { unreleasedObjects, writePickedFile } from './support/mockImageManipulator';

jest.mock('expo-image-manipulator', () => jest.requireActual('./support/mockImageManipulator'));

it.each([
  ['full', 4032, 3024, 1280, 960],
  ['full', 3024, 4032, 960, 1280],
  ['full', 800, 600, 800, 600],
  ['thumbnail', 1280, 853, 200, 133],
  ['thumbnail', 1280, 2, 200, 1],
  ['thumbnail', 120, 90, 120, 90],
])(
  'resizes the %s variant of %i × %i to %i × %i',
  async (variant, width, height, expectedWidth, expectedHeight) => {
    const sourceUri = writePickedFile(JSON.stringify({ width, height }));

    const result = await resizePhoto(sourceUri, variant);

    expect(result).toMatchObject({ width: expectedWidth, height: expectedHeight });
  },
);

it('encodes a JPEG at quality 0.7', async () => {
  const { uri } = await resizePhoto(writePickedFile(), 'full');

  expect(JSON.parse(await new File(uri).text())).toMatchObject({ format: 'jpeg', compress: 0.7 });
});

it('releases every native image and context', async () => {
  await resizePhoto(writePickedFile(), 'full');

  expect(unreleasedObjects.size).toBe(0);
});

it('rejects an undecodable file with UnreadableImageError', async () => {
  const sourceUri = writePickedFile('plain text');

  await expect(resizePhoto(sourceUri, 'full')).rejects.toThrow(UnreadableImageError);
});
