import type { PropsWithChildren, ReactElement } from 'react';
import { Banner, Button } from '../../shared/ui';
import { useServices } from '../common/useServices';

export function NotificationsDeniedBanner({ children }: PropsWithChildren): ReactElement {
  const { device } = useServices();
  return (
    <Banner
      icon="bell-off"
      tint="orange"
      title="Notifications are off"
      message="To get reminders, allow notifications for Boxturtle in your phone’s settings."
    >
      <Button
        label="Open Settings"
        variant="secondary"
        size="compact"
        onPress={() => device.openSettings()}
      />
      {children}
    </Banner>
  );
}
