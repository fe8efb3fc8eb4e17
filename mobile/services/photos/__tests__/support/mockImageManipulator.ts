import { File, Paths } from 'expo-file-system';
import uniqueId from 'lodash/uniqueId';

// Replaces expo-image-manipulator. An image file holds its size and encoder options as JSON.

export const SaveFormat = { JPEG: 'jpeg' };

export const unreleasedObjects = new Set();

function createSharedObject(members) {
  const sharedObject = { ...members, release: () => unreleasedObjects.delete(sharedObject) };
  unreleasedObjects.add(sharedObject);
  return sharedObject;
}

function createImage({ width, height }) {
  return createSharedObject({
    width,
    height,
    async saveAsync(options) {
      const file = new File(Paths.cache, uniqueId('encoded-'));
      file.write(JSON.stringify({ width, height, ...options }));
      return { uri: file.uri, width, height };
    },
  });
}

export const ImageManipulator = {
  manipulate(source) {
    let targetSize;
    const context = createSharedObject({
      resize(size) {
        targetSize = size;
        return context;
      },
      renderAsync: async () => createImage(targetSize ?? JSON.parse(await new File(source).text())),
    });
    return context;
  },
};

/** Returns the URI of a new cache file, like the picker. */
export function writePickedFile(content = '{"width":4032,"height":3024}') {
  const file = new File(Paths.cache, uniqueId('picked-'));
  file.write(content);
  return file.uri;
}
