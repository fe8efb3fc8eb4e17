import type { ReactElement } from 'react';
import { ScreenLayout } from '../../shared/ui';
import { SyncSection } from '../sync/SyncSection';

export function AccountScreen(): ReactElement {
  return (
    <ScreenLayout title="Your account">
      <SyncSection />
    </ScreenLayout>
  );
}
