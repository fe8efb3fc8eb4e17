import { useSession } from '../account/SessionProvider';
import { useSyncStatus } from './useSyncStatus';

/** False when signed out, and when the latest attempt failed. */
export function useIsSyncOn(): boolean {
  const { status } = useSession();
  const recordFailure = useSyncStatus('recordFailure');
  return status === 'signedIn' && recordFailure === null;
}

export function useSyncStatusText(): string {
  return useIsSyncOn() ? 'Sync on' : 'Sync off – data on this device only';
}
