export type PhotoVariant = 'full' | 'thumbnail';

export interface PhotoFileInfo {
  width: number;
  height: number;
  bytes: number;
}

/** The photo files of one account, addressed by photo id. */
export interface PhotoStorage {
  /** Stores the image at `sourceUri` as a resized JPEG and a thumbnail. A failure leaves no file. */
  importPhoto(photoId: string, sourceUri: string): Promise<PhotoFileInfo>;
  /** Stores a downloaded JPEG unchanged and creates its thumbnail. */
  writePhoto(photoId: string, jpegBytes: Uint8Array): Promise<void>;
  /** Returns null when the file is not on this device. */
  readPhoto(photoId: string, variant: PhotoVariant): Promise<Uint8Array | null>;
  /** Returns a URI for an image view, valid until the app exits; null when the file is absent. */
  getPhotoUri(photoId: string, variant: PhotoVariant): Promise<string | null>;
  listPhotoIds(): Promise<string[]>;
  deletePhoto(photoId: string): Promise<void>;
}

/** The source is not a decodable image. Any other `importPhoto` error is a storage failure. */
export class UnreadableImageError extends Error {
  constructor(sourceUri: string, options?: ErrorOptions) {
    super(`sourceUri is not a decodable image: ${sourceUri}`, options);
    this.name = 'UnreadableImageError';
  }
}
