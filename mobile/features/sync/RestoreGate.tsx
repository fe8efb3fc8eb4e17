import { useMutation } from '@tanstack/react-query';
import type { PropsWithChildren, ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useColors } from '../../shared/theme';
import { Button, MessageView, ScrollBody } from '../../shared/ui';
import { useSession } from '../account/SessionProvider';
import { useStackNavigation } from '../common/routes';
import { useAllRecords } from '../common/useRecords';
import { FAILURE_MESSAGES } from './syncMessages';
import { useSyncEngine } from './SyncProvider';
import { useLastSyncedAt, useSyncStatus } from './useSyncStatus';

function RestoreProgress(): ReactElement {
  const colors = useColors();
  const navigation = useStackNavigation();
  const engine = useSyncEngine();
  const failure = useSyncStatus('recordFailure');
  const retry = useMutation({ mutationFn: async () => engine?.retryAll() });

  if (!failure) {
    return (
      <MessageView
        title="Bringing your move back"
        message="Your checklist, boxes and costs are on their way. Photos will follow."
      >
        <ActivityIndicator size="large" color={colors.accent} aria-label="Loading your move" />
      </MessageView>
    );
  }
  return (
    <MessageView title="Your move isn’t here yet" message={FAILURE_MESSAGES[failure]}>
      <Button label="Try again" isLoading={retry.isPending} onPress={() => retry.mutate()} />
      <Button
        label="Plan a new move instead"
        variant="text"
        onPress={() => navigation.navigate('NewMove')}
      />
    </MessageView>
  );
}

function EmptyAccountMessage({ email }: { email: string }): ReactElement {
  const navigation = useStackNavigation();
  return (
    <MessageView title="You’re signed in" message={`There’s no move saved for ${email} yet.`}>
      <Button label="Plan my move" onPress={() => navigation.navigate('NewMove')} />
      <Button
        label="Switch or manage account"
        variant="text"
        onPress={() => navigation.navigate('SignIn')}
      />
    </MessageView>
  );
}

/** Replaces `children`, the Welcome screen, during the first sync and for an empty account. */
export function RestoreGate({ children }: PropsWithChildren): ReactElement {
  const session = useSession();
  const hasSynced = useLastSyncedAt() !== null;
  const hasDeletedMove = useAllRecords('move').some((move) => move.deleted);

  if (session.status !== 'signedIn' || (hasSynced && hasDeletedMove)) return <>{children}</>;
  return (
    <SafeAreaView edges={['top']} style={styles.screen}>
      <ScrollBody>
        {hasSynced ? <EmptyAccountMessage email={session.email} /> : <RestoreProgress />}
      </ScrollBody>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
