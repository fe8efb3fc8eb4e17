import { MAX_PHOTO_COUNT, type PhotoFile } from '@boxturtle/domain';
import { Mutex } from 'async-mutex';
import { createId } from '../../services/ids/createId';
import type { PhotoStorage } from '../../services/photos/photoStorage';
import { excludeFromCleanup } from './deleteObsoletePhotos';

/**
 * The photos of an open form. It owns each imported file until `commitPhotos` succeeds. Calls run
 * in order, so a save waits for an import, and a discard waits for a save.
 */
export class PhotoDraft {
  private readonly mutex = new Mutex();
  private readonly unsavedIds = new Set<string>();

  constructor(
    private readonly photoStorage: PhotoStorage,
    private photos: PhotoFile[],
    private readonly onChange: (photos: PhotoFile[]) => void,
  ) {}

  /** Does nothing when the draft already has `MAX_PHOTO_COUNT` photos. */
  importPhoto(sourceUri: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.photos.length >= MAX_PHOTO_COUNT) return;
      const id = createId();
      excludeFromCleanup(id);
      const fileInfo = await this.photoStorage.importPhoto(id, sourceUri);
      this.unsavedIds.add(id);
      this.setPhotos([...this.photos, { id, ...fileInfo }]);
    });
  }

  /** The file of a saved photo is kept, because the form can still be discarded. */
  removePhoto(photoId: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      this.setPhotos(this.photos.filter(({ id }) => id !== photoId));
      if (this.unsavedIds.delete(photoId)) await this.photoStorage.deletePhoto(photoId);
    });
  }

  /** `writeRecords` resolves to whether it stored a record for each photo. */
  commitPhotos(writeRecords: (photos: PhotoFile[]) => Promise<boolean>): Promise<boolean> {
    return this.mutex.runExclusive(async () => {
      const isSaved = await writeRecords(this.photos);
      if (isSaved) this.unsavedIds.clear();
      return isSaved;
    });
  }

  deleteUnsavedFiles(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      for (const id of this.unsavedIds) await this.photoStorage.deletePhoto(id);
      this.unsavedIds.clear();
    });
  }

  private setPhotos(photos: PhotoFile[]): void {
    this.photos = photos;
    this.onChange(photos);
  }
}
