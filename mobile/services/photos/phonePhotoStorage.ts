import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoFileInfo, PhotoStorage, PhotoVariant } from './photoStorage';
import { resizePhoto } from './resizePhoto';

const FILE_EXTENSION = '.jpg';

/**
 * Stores photos at `<document directory>/<directoryName>/<variant>/<photoId>.jpg`. Each path is
 * derived on use, because the document directory moves when iOS updates the app.
 */
export function openPhonePhotoStorage(directoryName: string): PhotoStorage {
  function getDirectory(variant: PhotoVariant): Directory {
    return new Directory(Paths.document, directoryName, variant);
  }

  function getFile(photoId: string, variant: PhotoVariant): File {
    return new File(getDirectory(variant), getFileName(photoId));
  }

  async function moveIntoStorage(
    uri: string,
    photoId: string,
    variant: PhotoVariant,
  ): Promise<void> {
    getDirectory(variant).create({ intermediates: true, idempotent: true });
    await new File(uri).move(getFile(photoId, variant), { overwrite: true });
  }

  /** Moves the full photo last, so that every listed photo has a thumbnail. */
  async function storeJpeg(photoId: string, jpegUri: string): Promise<void> {
    const createdUris = [jpegUri];
    try {
      const thumbnail = await resizePhoto(jpegUri, 'thumbnail');
      createdUris.push(thumbnail.uri);
      await moveIntoStorage(thumbnail.uri, photoId, 'thumbnail');
      createdUris.push(getFile(photoId, 'thumbnail').uri, getFile(photoId, 'full').uri);
      await moveIntoStorage(jpegUri, photoId, 'full');
    } catch (error) {
      createdUris.forEach(deleteFile);
      throw error;
    }
  }

  async function importPhoto(photoId: string, sourceUri: string): Promise<PhotoFileInfo> {
    try {
      const { uri, width, height } = await resizePhoto(sourceUri, 'full');
      await storeJpeg(photoId, uri);
      return { width, height, bytes: getFile(photoId, 'full').size };
    } finally {
      // The picker's copy in the cache is full size and still has its location data.
      if (sourceUri.startsWith(Paths.cache.uri)) {
        deleteFile(sourceUri);
      }
    }
  }

  async function writePhoto(photoId: string, jpegBytes: Uint8Array): Promise<void> {
    const temporaryFile = new File(Paths.cache, getFileName(photoId));
    try {
      temporaryFile.write(jpegBytes);
      await storeJpeg(photoId, temporaryFile.uri);
    } finally {
      deleteFile(temporaryFile.uri);
    }
  }

  return {
    importPhoto,
    writePhoto,
    async readPhoto(photoId, variant) {
      const file = getFile(photoId, variant);
      return file.exists ? file.bytes() : null;
    },
    async getPhotoUri(photoId, variant) {
      const file = getFile(photoId, variant);
      return file.exists ? file.uri : null;
    },
    async listPhotoIds() {
      const directory = getDirectory('full');
      const files = directory.exists ? directory.list() : [];
      return files.map((file) => file.name.slice(0, -FILE_EXTENSION.length));
    },
    async deletePhoto(photoId) {
      deleteFile(getFile(photoId, 'full').uri);
      deleteFile(getFile(photoId, 'thumbnail').uri);
    },
  };
}

function getFileName(photoId: string): string {
  if (/[/\\]/.test(photoId)) {
    throw new RangeError(`photoId must not contain a path separator, received "${photoId}"`);
  }
  return `${photoId}${FILE_EXTENSION}`;
}

function deleteFile(uri: string): void {
  const file = new File(uri);
  if (file.exists) {
    file.delete();
  }
}
