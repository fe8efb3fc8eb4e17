import { formatRelativeTime } from '@boxturtle/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { RowContent } from '../../shared/ui';
import { useSession } from '../account/SessionProvider';
import { FAILURE_MESSAGES } from './syncMessages';
import { useLastSyncedAt, useSyncStatus } from './useSyncStatus';
import { useIsSyncOn, useSyncStatusText } from './useSyncStatusText';

const CLOCK_INTERVAL_MS = 30_000;

function useLastSyncText(): string | null {
  const lastSyncedAt = useLastSyncedAt();
  const [clockTime, setClockTime] = useState(() => Date.now());
  useEffect(() => {
    const timer = setInterval(() => setClockTime(Date.now()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  if (lastSyncedAt === null) return null;
  const now = new Date(Math.max(clockTime, Date.parse(lastSyncedAt)));
  return `Last synced ${formatRelativeTime(lastSyncedAt, now)}`;
}

export function SyncStatusRow(): ReactElement {
  const { status } = useSession();
  const isSyncOn = useIsSyncOn();
  const title = useSyncStatusText();
  const lastSyncText = useLastSyncText();
  const recordFailure = useSyncStatus('recordFailure');
  const photoFailure = useSyncStatus('photoFailure');

  const failure = recordFailure ?? photoFailure;
  const lines = [
    failure && FAILURE_MESSAGES[failure],
    status !== 'signedOut' && lastSyncText,
    isSyncOn && lastSyncText === null && 'Syncing for the first time…',
  ];
  return (
    <RowContent
      icon={isSyncOn ? 'cloud' : 'cloud-off'}
      tint={isSyncOn ? 'green' : 'gray'}
      title={title}
      subtitle={lines.filter(Boolean).join('\n') || undefined}
    />
  );
}
