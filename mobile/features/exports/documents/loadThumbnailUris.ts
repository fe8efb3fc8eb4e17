import { selectInventoryPhotoIds, type BoxDetails } from '@boxturtle/domain';
import { fromByteArray } from 'base64-js';
import compact from 'lodash/compact';
import type { PhotoStorage } from '../../../services/photos/photoStorage';
import { mapInBatches, type JobContext } from './mapInBatches';

/** Android's web view loads at most 15 MiB of HTML, and a thumbnail takes up to about 20 KB. */
const MAX_THUMBNAIL_COUNT = 600;

/** Returns data URIs by photo id, since a print web view cannot read files. Omits missing files. */
export async function loadThumbnailUris(
  boxes: BoxDetails[],
  photoStorage: Pick<PhotoStorage, 'readPhoto'>,
  context: JobContext,
): Promise<Map<string, string>> {
  const readEntry = async (photoId: string): Promise<[string, string] | null> => {
    const bytes = await photoStorage.readPhoto(photoId, 'thumbnail');
    return bytes && [photoId, `data:image/jpeg;base64,${fromByteArray(bytes)}`];
  };
  const photoIds = selectInventoryPhotoIds(boxes, MAX_THUMBNAIL_COUNT);
  return new Map(compact(await mapInBatches(photoIds, readEntry, context)));
}
