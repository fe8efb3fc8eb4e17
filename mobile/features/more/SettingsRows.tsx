import type { ReactElement } from 'react';
import { ListRow, RowGroup } from '../../shared/ui';
import { useAuthenticator, useSession } from '../account/SessionProvider';
import { useStackNavigation } from '../common/routes';
import { useIsSyncOn, useSyncStatusText } from '../sync/useSyncStatusText';

function SyncRow(): ReactElement {
  const navigation = useStackNavigation();
  const session = useSession();
  const isSyncOn = useIsSyncOn();
  const statusText = useSyncStatusText();
  const isSignedIn = session.status === 'signedIn';
  return (
    <ListRow
      icon={isSyncOn ? 'cloud' : 'cloud-off'}
      tint={isSyncOn ? 'green' : 'orange'}
      title={isSignedIn ? 'Your account' : 'Sign in to back up'}
      subtitle={statusText}
      onPress={() => navigation.navigate(isSignedIn ? 'Account' : 'SignIn')}
    />
  );
}

export function SettingsRows(): ReactElement {
  const navigation = useStackNavigation();
  const hasServer = useAuthenticator() !== null;
  return (
    <RowGroup>
      <ListRow
        icon="settings"
        tint="gray"
        title="Settings"
        subtitle="Date, rooms and reminders"
        aria-label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
      {hasServer && <SyncRow />}
    </RowGroup>
  );
}
