import { Mutex } from 'async-mutex';
import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  type ImageResult,
  SaveFormat,
} from 'expo-image-manipulator';
import { type PhotoVariant, UnreadableImageError } from './photoStorage';

interface ImageSize {
  width: number;
  height: number;
}

const MAX_LONG_EDGE_PIXELS: Record<PhotoVariant, number> = { full: 1280, thumbnail: 200 };
const JPEG_QUALITY = 0.7;

/** A decoded 12-megapixel photo takes 48 MB of native memory, so only one is held at a time. */
const decoderMutex = new Mutex();

/**
 * Encodes the image at `sourceUri` as a temporary JPEG, which the caller moves or deletes. The
 * decoder applies the EXIF orientation, and the encoder copies no metadata, such as the location.
 */
export function resizePhoto(sourceUri: string, variant: PhotoVariant): Promise<ImageResult> {
  return decoderMutex.runExclusive(() => encodeJpeg(sourceUri, MAX_LONG_EDGE_PIXELS[variant]));
}

async function encodeJpeg(sourceUri: string, maxLongEdge: number): Promise<ImageResult> {
  const sourceImage = await decodeImage(sourceUri);
  let resizedImage: ImageRef | undefined;
  try {
    const size = limitLongEdge(sourceImage, maxLongEdge);
    resizedImage = await renderImage(ImageManipulator.manipulate(sourceImage).resize(size));
    return await resizedImage.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  } finally {
    sourceImage.release();
    resizedImage?.release();
  }
}

async function decodeImage(sourceUri: string): Promise<ImageRef> {
  try {
    return await renderImage(ImageManipulator.manipulate(sourceUri));
  } catch (cause) {
    throw new UnreadableImageError(sourceUri, { cause });
  }
}

async function renderImage(context: ImageManipulatorContext): Promise<ImageRef> {
  try {
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

function limitLongEdge({ width, height }: ImageSize, maxLongEdge: number): ImageSize {
  const scale = Math.min(maxLongEdge / Math.max(width, height), 1);
  return {
    width: Math.max(Math.round(width * scale), 1),
    height: Math.max(Math.round(height * scale), 1),
  };
}
