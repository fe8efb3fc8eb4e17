import { MAX_PHOTO_COUNT, type PhotoFile } from '@boxturtle/domain';
import isEqual from 'lodash/isEqual';
import { useEffect, useState } from 'react';
import type { PhotoPickResult } from '../../services/photos/photoPicker';
import { UnreadableImageError } from '../../services/photos/photoStorage';
import { useAccountStorage } from '../common/useAccountStorage';
import { useServices } from '../common/useServices';
import { PhotoDraft } from './photoDraft';
import type { PhotoFailure } from './photoFailures';

export type PhotoSource = 'camera' | 'library';

export interface PhotoDraftState {
  photos: PhotoFile[];
  /** The number of picked photos that are not stored yet. */
  pendingCount: number;
  hasChanges: boolean;
  /** The failure of the latest `addPhotos` call. */
  failure: PhotoFailure | null;
  addPhotos: (source: PhotoSource) => Promise<void>;
  removePhoto: (photoId: string) => void;
  commitPhotos: PhotoDraft['commitPhotos'];
}

/** Holds a form's photos, and deletes the files of unsaved ones when the form unmounts. */
export function usePhotoDraft(initialPhotos: PhotoFile[]): PhotoDraftState {
  const { photoPicker } = useServices();
  const { photoStorage } = useAccountStorage();
  const [photos, setPhotos] = useState(initialPhotos);
  const [draft] = useState(() => new PhotoDraft(photoStorage, initialPhotos, setPhotos));
  const [pendingCount, setPendingCount] = useState(0);
  const [failure, setFailure] = useState<PhotoFailure | null>(null);

  useEffect(() => () => void draft.deleteUnsavedFiles().catch(console.error), [draft]);

  const importPhoto = async (uri: string): Promise<void> => {
    setPendingCount((count) => count + 1);
    await draft.importPhoto(uri).catch((error: unknown) => {
      setFailure(error instanceof UnreadableImageError ? 'unreadableImage' : 'storageError');
    });
    setPendingCount((count) => count - 1);
  };

  const openPicker = (source: PhotoSource): Promise<PhotoPickResult> =>
    source === 'camera'
      ? photoPicker.takePhoto()
      : photoPicker.pickPhotos(MAX_PHOTO_COUNT - photos.length - pendingCount);

  const addPhotos = async (source: PhotoSource): Promise<void> => {
    setFailure(null);
    try {
      const result = await openPicker(source);
      if (result.status === 'denied') setFailure(`${source}Denied`);
      if (result.status === 'picked') await Promise.all(result.uris.map(importPhoto));
    } catch (error) {
      console.error(error);
      setFailure(`${source}Error`);
    }
  };

  return {
    photos,
    pendingCount,
    hasChanges: pendingCount > 0 || !isEqual(photos, initialPhotos),
    failure,
    addPhotos,
    removePhoto: (photoId) => void draft.removePhoto(photoId).catch(console.error),
    commitPhotos: (writeRecords) => draft.commitPhotos(writeRecords),
  };
}
