import type { ReactElement } from 'react';
import { ListRow, RowGroup, Section } from '../../shared/ui';
import { DeleteAccountRow } from '../account/DeleteAccountRow';
import { useAuthenticator, useSession } from '../account/SessionProvider';
import { SignOutRow } from '../account/SignOutRow';
import { useStackNavigation } from '../common/routes';
import { SyncBanners } from './SyncBanners';
import { formatUnsyncedItems } from './syncMessages';
import { SyncNowRow } from './SyncNowRow';
import { useSyncEngine } from './SyncProvider';
import { SyncStatusRow } from './SyncStatusRow';
import { useSyncBacklog } from './useSyncBacklog';

function SignedOutRows(): ReactElement {
  const navigation = useStackNavigation();
  const hasServer = useAuthenticator() !== null;
  return (
    <RowGroup>
      <SyncStatusRow />
      {hasServer && (
        <ListRow
          icon="log-in"
          title="Sign in"
          subtitle="Back up your move and share it with your household"
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
    </RowGroup>
  );
}

function AccountRows({ email, userId }: { email: string; userId: string }): ReactElement {
  const navigation = useStackNavigation();
  const engine = useSyncEngine();
  const backlog = useSyncBacklog();
  const unsyncedItems = backlog ? formatUnsyncedItems(backlog) : null;
  return (
    <>
      {backlog && <SyncBanners backlog={backlog} />}
      <RowGroup>
        <SyncStatusRow />
        {engine ? (
          <SyncNowRow engine={engine} backlog={backlog} />
        ) : (
          <ListRow
            icon="log-in"
            tint="orange"
            title="Sign in again"
            subtitle={unsyncedItems ? `${unsyncedItems} waiting` : 'Turn sync back on'}
            onPress={() => navigation.navigate('SignIn')}
          />
        )}
        <SignOutRow email={email} />
        {engine && <DeleteAccountRow email={email} userId={userId} />}
      </RowGroup>
    </>
  );
}

/** The sync status and the account actions, for a stack screen. */
export function SyncSection(): ReactElement {
  const session = useSession();
  return (
    <Section label="Sync and account">
      {session.status === 'signedOut' ? (
        <SignedOutRows />
      ) : (
        <AccountRows email={session.email} userId={session.userId} />
      )}
    </Section>
  );
}
