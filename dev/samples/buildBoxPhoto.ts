import type { BoxPhoto } from '@boxturtle/domain';
import { buildMetadata } from './recordBuilders';

export function buildBoxPhoto(overrides: Partial<BoxPhoto> & Pick<BoxPhoto, 'boxId'>): BoxPhoto {
  const metadata = buildMetadata('photo');
  const fileInfo = { width: 1280, height: 960, bytes: 150_000 };
  return { ...metadata, ...fileInfo, createdAt: metadata.updatedAt, ...overrides };
}
