import { notifyManager, QueryClient } from '@tanstack/react-query';
import type { RecordStore } from '../repositories/recordStore';

// The default, setTimeout, would notify screens only after an awaited write has resolved.
notifyManager.setScheduler(queueMicrotask);

/** Returns a client whose database queries stay fresh until a commit to `recordStore` affects them. */
export function createQueryClient(recordStore: RecordStore): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: Infinity, retry: false },
      mutations: { networkMode: 'always', gcTime: Infinity },
    },
  });
  recordStore.subscribeToCommits((savedRows) => {
    const savedTypes = new Set(savedRows.map((row) => row.recordType));
    return queryClient.invalidateQueries({
      predicate: ({ meta }) => meta?.recordTypes.some((type) => savedTypes.has(type)) ?? false,
      refetchType: 'all',
    });
  });
  return queryClient;
}
