import type { PropsWithChildren, ReactElement } from 'react';
import { SessionProvider } from '../features/account/SessionProvider';
import { TasksProvider } from '../features/checklist/TasksProvider';
import { TodayProvider } from '../features/common/TodayProvider';
import { MoveSelectionProvider } from '../features/moves/MoveSelectionProvider';
import { PhotoCleanup } from '../features/photos/PhotoCleanup';
import { EntitlementProvider } from '../features/premium/EntitlementProvider';
import { SyncProvider } from '../features/sync/SyncProvider';
import { AccountStorageProvider } from './AccountStorageProvider';

export function DataProviders({ children }: PropsWithChildren): ReactElement {
  return (
    <TodayProvider>
      <AccountStorageProvider>
        <PhotoCleanup />
        <SessionProvider>
          <SyncProvider>
            <EntitlementProvider>
              <MoveSelectionProvider>
                <TasksProvider>{children}</TasksProvider>
              </MoveSelectionProvider>
            </EntitlementProvider>
          </SyncProvider>
        </SessionProvider>
      </AccountStorageProvider>
    </TodayProvider>
  );
}
