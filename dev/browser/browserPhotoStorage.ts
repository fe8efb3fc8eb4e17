import { createStore, del, get, keys, set } from 'idb-keyval';
import type { PhotoStorage, PhotoVariant } from '../../mobile/services/photos/photoStorage';
import { resizePhoto } from '../../mobile/services/photos/resizePhoto';

type PhotoBlobs = Record<PhotoVariant, Blob>;

/** Stores the photos of `directoryName` in an IndexedDB database of their own. */
export function openBrowserPhotoStorage(directoryName: string): PhotoStorage {
  const store = createStore(`photos/${directoryName}`, 'photos');
  const objectUrls = new Map<string, Record<PhotoVariant, string>>();

  async function storePhoto(photoId: string, full: Blob): Promise<void> {
    const fullUrl = URL.createObjectURL(full);
    const { uri: thumbnailUrl } = await resizePhoto(fullUrl, 'thumbnail');
    const blobs: PhotoBlobs = { full, thumbnail: await fetchBlob(thumbnailUrl) };
    await set(photoId, blobs, store);
    objectUrls.set(photoId, { full: fullUrl, thumbnail: thumbnailUrl });
  }

  return {
    async importPhoto(photoId, sourceUri) {
      const { uri, width, height } = await resizePhoto(sourceUri, 'full');
      const full = await fetchBlob(uri);
      await storePhoto(photoId, full);
      return { width, height, bytes: full.size };
    },
    writePhoto: (photoId, jpegBytes) =>
      storePhoto(photoId, new Blob([jpegBytes.slice()], { type: 'image/jpeg' })),
    async readPhoto(photoId, variant) {
      const blobs = await get<PhotoBlobs>(photoId, store);
      return blobs ? new Uint8Array(await blobs[variant].arrayBuffer()) : null;
    },
    async getPhotoUri(photoId, variant) {
      const blobs = await get<PhotoBlobs>(photoId, store);
      if (!blobs) {
        return null;
      }
      const urls = objectUrls.get(photoId) ?? {
        full: URL.createObjectURL(blobs.full),
        thumbnail: URL.createObjectURL(blobs.thumbnail),
      };
      objectUrls.set(photoId, urls);
      return urls[variant];
    },
    listPhotoIds: () => keys<string>(store),
    deletePhoto: (photoId) => del(photoId, store),
  };
}

async function fetchBlob(uri: string): Promise<Blob> {
  const response = await fetch(uri);
  return response.blob();
}
