import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { SyncBacklog } from '../../repositories/syncBacklog';
import type { SyncEngine } from '../../services/sync/syncEngine';
import { spacing, useColors } from '../../shared/theme';
import { ListRow, ProgressMeter, Text, useShowToast } from '../../shared/ui';
import { FAILURE_MESSAGES, formatPendingItems } from './syncMessages';
import { useSyncStatus } from './useSyncStatus';

interface SyncNowRowProps {
  engine: SyncEngine;
  backlog: SyncBacklog | undefined;
}

function PhotoProgressMeter(): ReactElement | null {
  const progress = useSyncStatus('photoProgress');
  if (!progress) return null;
  const { direction, completedCount, totalCount } = progress;
  const action = direction === 'upload' ? 'Uploading' : 'Downloading';
  return (
    <View style={styles.progress}>
      <ProgressMeter label={`${action} photos`} percent={(100 * completedCount) / totalCount} />
      <Text variant="caption" color="onSurfaceVariant" isTabular>
        {`${action} photo ${completedCount + 1} of ${totalCount}`}
      </Text>
    </View>
  );
}

export function SyncNowRow({ engine, backlog }: SyncNowRowProps): ReactElement {
  const colors = useColors();
  const showToast = useShowToast();
  const { mutate: syncNow, isPending } = useMutation({
    mutationFn: () => engine.retryAll(),
    onSuccess: () => {
      const { recordFailure } = engine.statusStore.getStatus();
      if (recordFailure) showToast({ message: FAILURE_MESSAGES[recordFailure], icon: 'cloud-off' });
      else showToast({ message: 'Sync finished', icon: 'check' });
    },
  });

  return (
    <View>
      <ListRow
        icon="refresh-cw"
        tint="teal"
        title="Sync now"
        subtitle={backlog ? `${formatPendingItems(backlog) ?? 'No changes'} waiting` : 'Checking…'}
        trailing={isPending ? <ActivityIndicator color={colors.accent} aria-hidden /> : null}
        aria-busy={isPending}
        onPress={() => syncNow()}
      />
      <PhotoProgressMeter />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.xs, paddingBottom: spacing.md },
});
