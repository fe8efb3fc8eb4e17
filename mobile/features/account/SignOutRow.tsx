import { useState, type ReactElement } from 'react';
import { getSyncBacklog } from '../../repositories/syncBacklog';
import { ConfirmationSheet, ListRow } from '../../shared/ui';
import { useAccountStorage } from '../common/useAccountStorage';
import { SAVE_ERROR_MESSAGE, useReportError } from '../common/useReportError';
import { formatUnsyncedItems } from '../sync/syncMessages';
import { useAuthenticator } from './SessionProvider';

/** Asks for confirmation only when something has not been synced. */
export function SignOutRow({ email }: { email: string }): ReactElement {
  const { recordStore } = useAccountStorage();
  const authenticator = useAuthenticator();
  const reportError = useReportError();
  const [unsyncedItems, setUnsyncedItems] = useState<string | null>(null);

  const handleError = (error: unknown): void => reportError(error, SAVE_ERROR_MESSAGE);
  const requestSignOut = async (): Promise<void> => {
    const items = formatUnsyncedItems(await recordStore.runQuery(getSyncBacklog));
    if (items === null) await authenticator?.signOut();
    else setUnsyncedItems(items);
  };

  return (
    <>
      <ListRow
        icon="log-out"
        tint="gray"
        title="Sign out"
        subtitle={email}
        trailing={null}
        onPress={() => requestSignOut().catch(handleError)}
      />
      <ConfirmationSheet
        isOpen={unsyncedItems !== null}
        title="Sign out before syncing?"
        message={`${unsyncedItems} didn’t sync yet. Everything stays on this phone, and syncs when you sign in as ${email} again.`}
        confirmLabel="Sign out anyway"
        cancelLabel="Stay signed in"
        onConfirm={() => authenticator?.signOut().catch(handleError)}
        onClose={() => setUnsyncedItems(null)}
      />
    </>
  );
}
