import { useQuery } from '@tanstack/react-query';
import throttle from 'lodash/throttle';
import { useEffect } from 'react';
import { getSyncBacklog, type SyncBacklog } from '../../repositories/syncBacklog';
import { createDatabaseQueryOptions } from '../common/recordQueryOptions';
import { useAccountStorage } from '../common/useAccountStorage';

const MIN_REFRESH_INTERVAL_MS = 250;

/** Returns undefined until first loaded. */
export function useSyncBacklog(): SyncBacklog | undefined {
  const { recordStore } = useAccountStorage();
  const options = createDatabaseQueryOptions(recordStore, ['syncBacklog'], [], getSyncBacklog);
  const { data, refetch } = useQuery({ ...options, gcTime: 0 });

  // An acknowledgement saves no record, so the query's `recordTypes` would not refresh it.
  useEffect(() => {
    const refreshBacklog = throttle(() => void refetch(), MIN_REFRESH_INTERVAL_MS);
    const unsubscribe = recordStore.subscribeToCommits(refreshBacklog);
    return () => {
      unsubscribe();
      refreshBacklog.cancel();
    };
  }, [recordStore, refetch]);

  return data;
}
