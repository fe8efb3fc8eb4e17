export type PhotoPickResult =
  { status: 'picked'; uris: string[] } | { status: 'cancelled' } | { status: 'denied' };

/** Each method requests its permission on first use. */
export interface PhotoPicker {
  takePhoto(): Promise<PhotoPickResult>;
  pickPhotos(selectionLimit: number): Promise<PhotoPickResult>;
}
