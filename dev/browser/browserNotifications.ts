import type { Notifications } from '../../mobile/services/notifications/notifications';
import { createFakeNotifications } from '../fakes/fakeNotifications';

/** Holds the schedule and shows nothing. Permission is always granted, so it survives a reload. */
export function createBrowserNotifications(): Notifications {
  const notifications = createFakeNotifications();
  notifications.setPermission('granted');
  return notifications;
}
