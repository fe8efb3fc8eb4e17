import { useEffect } from 'react';
import { useAccountStorage } from '../common/useAccountStorage';
import { deleteObsoletePhotos } from './deleteObsoletePhotos';

/** Keeps the cleanup's reads out of the launch. */
const CLEANUP_DELAY_MS = 30_000;

/** Deletes obsolete photo files once for each storage that is opened. */
export function PhotoCleanup(): null {
  const { recordStore, photoStorage } = useAccountStorage();
  useEffect(() => {
    const timer = setTimeout(() => {
      deleteObsoletePhotos(recordStore, photoStorage, new Date()).catch(console.error);
    }, CLEANUP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [recordStore, photoStorage]);
  return null;
}
