import type {
  Notifications,
  ScheduledNotification,
} from '../../mobile/services/notifications/notifications';
import { createEmitter } from './emitter';

export interface FakeNotifications extends Notifications {
  /** The default is `undetermined`, which `requestPermission` turns into `granted`. */
  setPermission(permission: PermissionStatus): void;
  getSchedule(): ScheduledNotification[];
  /** Without a subscriber, the tap goes to the next one, like a tap that launches the app. */
  emitTap(url: string): void;
}

type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export function createFakeNotifications(): FakeNotifications {
  const taps = createEmitter<string>();
  let permission: PermissionStatus = 'undetermined';
  let schedule: ScheduledNotification[] = [];
  let launchUrl: string | null = null;

  return {
    async hasPermission() {
      return permission === 'granted';
    },
    async requestPermission() {
      if (permission === 'undetermined') {
        permission = 'granted';
      }
      return permission === 'granted';
    },
    async replaceSchedule(notifications) {
      schedule = notifications;
    },
    subscribeToTaps(listener) {
      if (launchUrl !== null) {
        listener(launchUrl);
        launchUrl = null;
      }
      return taps.subscribe(listener);
    },
    setPermission(nextPermission) {
      permission = nextPermission;
    },
    getSchedule: () => schedule,
    emitTap(url) {
      launchUrl = taps.hasListeners() ? null : url;
      taps.emit(url);
    },
  };
}
