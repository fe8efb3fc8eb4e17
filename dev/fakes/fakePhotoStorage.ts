import { type PhotoStorage, UnreadableImageError } from '../../mobile/services/photos/photoStorage';

export type PhotoStorageFailure = 'unreadableImage' | 'diskFull';

/** The photo directories of one device. */
export interface FakePhotoFileSystem {
  openPhotoStorage(directoryName: string): PhotoStorage;
  /** Makes `importPhoto` and `writePhoto` reject in every directory until `failure` is null. */
  setFailure(failure: PhotoStorageFailure | null): void;
  /** Returns the photo ids of every directory. */
  listPhotoIds(): string[];
}

/** The start-of-image, JFIF and end-of-image markers of a JPEG. */
const JPEG_BYTES = [0xff, 0xd8, 0xff, 0xe0, 0x00, 0x02, 0xff, 0xd9];

export function createFakePhotoFileSystem(): FakePhotoFileSystem {
  const directories = new Map<string, Map<string, Uint8Array>>();
  let failure: PhotoStorageFailure | null = null;

  function throwOnFailure(sourceUri: string): void {
    if (failure === 'unreadableImage') {
      throw new UnreadableImageError(sourceUri);
    }
    if (failure === 'diskFull') {
      throw new Error(`No space left on device for sourceUri: ${sourceUri}`);
    }
  }

  function openPhotoStorage(directoryName: string): PhotoStorage {
    const files = directories.get(directoryName) ?? new Map<string, Uint8Array>();
    directories.set(directoryName, files);

    return {
      async importPhoto(photoId, sourceUri) {
        throwOnFailure(sourceUri);
        files.set(photoId, Uint8Array.from(JPEG_BYTES));
        return { width: 1280, height: 960, bytes: JPEG_BYTES.length };
      },
      async writePhoto(photoId, jpegBytes) {
        throwOnFailure(`file:///${directoryName}/full/${photoId}.jpg`);
        files.set(photoId, jpegBytes);
      },
      async readPhoto(photoId) {
        return files.get(photoId) ?? null;
      },
      async getPhotoUri(photoId, variant) {
        return files.has(photoId) ? `file:///${directoryName}/${variant}/${photoId}.jpg` : null;
      },
      async listPhotoIds() {
        return [...files.keys()];
      },
      async deletePhoto(photoId) {
        files.delete(photoId);
      },
    };
  }

  return {
    openPhotoStorage,
    setFailure(nextFailure) {
      failure = nextFailure;
    },
    listPhotoIds: () => [...directories.values()].flatMap((files) => [...files.keys()]),
  };
}
