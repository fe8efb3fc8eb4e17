import type { PhotoPicker, PhotoPickResult } from '../../mobile/services/photos/photoPicker';

export interface FakePhotoPicker extends PhotoPicker {
  /** Sets the result of every later call. The default is one picked photo. */
  setResult(result: PhotoPickResult): void;
  /** The `selectionLimit` of each `pickPhotos` call. */
  selectionLimits: number[];
}

export function createFakePhotoPicker(): FakePhotoPicker {
  let result: PhotoPickResult = { status: 'picked', uris: ['file:///picked/photo.jpg'] };
  const selectionLimits: number[] = [];

  return {
    async takePhoto() {
      return result;
    },
    async pickPhotos(selectionLimit) {
      selectionLimits.push(selectionLimit);
      return result;
    },
    setResult(nextResult) {
      result = nextResult;
    },
    selectionLimits,
  };
}
