import type { ReactElement } from 'react';
import type { SyncBacklog } from '../../repositories/syncBacklog';
import { Banner } from '../../shared/ui';
import { listRejectionLines } from './syncMessages';

/** Reports the rejected and the quarantined items of `backlog`. */
export function SyncBanners({ backlog }: { backlog: SyncBacklog }): ReactElement {
  const rejectionLines = listRejectionLines(backlog);
  return (
    <>
      {rejectionLines.length > 0 && (
        <Banner
          icon="alert-triangle"
          tint="orange"
          title="Saved on this phone only"
          message={rejectionLines.join('\n')}
        />
      )}
      {backlog.hasQuarantinedChanges && (
        <Banner
          icon="download"
          tint="blue"
          title="Update Boxturtle to see everything"
          message="Another phone made changes this version can’t show yet. They’re safe in your account."
        />
      )}
    </>
  );
}
