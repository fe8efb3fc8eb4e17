import { useQuery } from '@tanstack/react-query';
import type { PhotoVariant } from '../../services/photos/photoStorage';
import { useAccountStorage } from '../common/useAccountStorage';

/**
 * Returns undefined until first loaded, and null while the file is not on this device. Sync
 * invalidates the 'photoUri' queries after a download.
 */
export function usePhotoUri(photoId: string, variant: PhotoVariant): string | null | undefined {
  const { photoStorage } = useAccountStorage();
  const { data: uri, isError } = useQuery({
    queryKey: ['photoUri', photoId, variant],
    queryFn: () => photoStorage.getPhotoUri(photoId, variant),
  });
  return isError ? null : uri;
}
