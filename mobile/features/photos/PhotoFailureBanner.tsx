import type { ReactElement } from 'react';
import { useAnnouncement } from '../../shared/hooks/useAnnouncement';
import { Banner, Button } from '../../shared/ui';
import { useServices } from '../common/useServices';
import { PHOTO_FAILURES, type PhotoFailure } from './photoFailures';

export function PhotoFailureBanner({ failure }: { failure: PhotoFailure }): ReactElement {
  const { device } = useServices();
  const { title, message } = PHOTO_FAILURES[failure];
  const isDenied = failure === 'cameraDenied' || failure === 'libraryDenied';
  useAnnouncement(title);

  return (
    <Banner
      icon={isDenied ? 'camera-off' : 'alert-circle'}
      tint="orange"
      title={title}
      message={message}
    >
      {isDenied && (
        <Button
          label="Open Settings"
          variant="secondary"
          size="compact"
          onPress={() => device.openSettings()}
        />
      )}
    </Banner>
  );
}
