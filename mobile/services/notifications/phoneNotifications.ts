import { Mutex } from 'async-mutex';
import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notifications, ScheduledNotification } from './notifications';

const CHANNEL_ID = 'reminders';
/** iOS truncates a trigger to whole seconds and rejects one that is not in the future. */
const MIN_DELAY_MS = 2_000;

export function createPhoneNotifications(): Notifications {
  const scheduleMutex = new Mutex();

  // Without a handler, a notification that arrives in the foreground is discarded.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    hasPermission: async () => (await ExpoNotifications.getPermissionsAsync()).granted,
    async requestPermission() {
      // Android 13 and later show the prompt only once a channel exists.
      await createAndroidChannel();
      const permission = await ExpoNotifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true, allowBadge: false },
        android: {},
      });
      return permission.granted;
    },
    replaceSchedule: (notifications) =>
      scheduleMutex.runExclusive(() => replaceSchedule(notifications)),
    subscribeToTaps,
  };
}

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Task reminders',
      description: 'What’s due on your moving checklist, once a day at most.',
      importance: ExpoNotifications.AndroidImportance.DEFAULT,
    });
  }
}

async function replaceSchedule(notifications: ScheduledNotification[]): Promise<void> {
  await createAndroidChannel();
  await ExpoNotifications.cancelAllScheduledNotificationsAsync();
  for (const { title, body, triggerAt, url } of notifications) {
    if (triggerAt.getTime() - Date.now() >= MIN_DELAY_MS) {
      await ExpoNotifications.scheduleNotificationAsync({
        content: { title, body, data: { url }, sound: true },
        trigger: {
          type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
          date: triggerAt,
          channelId: CHANNEL_ID,
        },
      });
    }
  }
}

function subscribeToTaps(listener: (url: string) => void): () => void {
  // The tap that launches the app can arrive both as the last response and as an event.
  let lastIdentifier: string | null = null;

  function handleResponse({ notification }: ExpoNotifications.NotificationResponse): void {
    const { identifier, content } = notification.request;
    const url = content.data?.url;
    ExpoNotifications.clearLastNotificationResponse();
    if (identifier !== lastIdentifier && typeof url === 'string') {
      lastIdentifier = identifier;
      listener(url);
    }
  }

  const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = ExpoNotifications.getLastNotificationResponse();
  if (launchResponse) {
    handleResponse(launchResponse);
  }
  return () => subscription.remove();
}
