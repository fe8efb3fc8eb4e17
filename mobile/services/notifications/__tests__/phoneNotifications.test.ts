import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createPhoneNotifications } from '../phoneNotifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const CHECKLIST_URL = 'boxturtle://checklist';
const TAP_RESPONSE = {
  notification: { request: { identifier: 'first', content: { data: { url: CHECKLIST_URL } } } },
};

const subscription = { remove: jest.fn() };
const listener = jest.fn();
let scheduledRequests;
let notifications;

function buildNotification(title, triggerAt = '2027-03-02T09:00:00Z') {
  return { title, body: 'Book movers', triggerAt: new Date(triggerAt), url: CHECKLIST_URL };
}

function emitTap() {
  ExpoNotifications.addNotificationResponseReceivedListener.mock.lastCall[0](TAP_RESPONSE);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: new Date('2027-03-01T09:00:00Z') });
  scheduledRequests = [];
  ExpoNotifications.scheduleNotificationAsync.mockImplementation(async (request) => {
    scheduledRequests.push(request);
  });
  ExpoNotifications.cancelAllScheduledNotificationsAsync.mockImplementation(async () => {
    scheduledRequests = [];
  });
  ExpoNotifications.addNotificationResponseReceivedListener.mockReturnValue(subscription);
  notifications = createPhoneNotifications();
});

it.each([true, false])('reports a permission with granted = %s', async (granted) => {
  ExpoNotifications.getPermissionsAsync.mockResolvedValue({ granted });
  ExpoNotifications.requestPermissionsAsync.mockResolvedValue({ granted });

  expect(await notifications.hasPermission()).toBe(granted);
  expect(await notifications.requestPermission()).toBe(granted);
});

it('creates a channel for the permission request on Android only', async () => {
  ExpoNotifications.requestPermissionsAsync.mockResolvedValue({ granted: true });

  await notifications.requestPermission();

  const channelIds = ExpoNotifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  expect(channelIds).toEqual(Platform.select({ android: ['reminders'], ios: [] }));
});

it('shows a notification that arrives in the foreground', async () => {
  const [handler] = ExpoNotifications.setNotificationHandler.mock.lastCall;

  const behavior = await handler.handleNotification();

  expect(behavior).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

it('schedules a notification with its URL on the reminders channel', async () => {
  await notifications.replaceSchedule([buildNotification('Due today')]);

  expect(scheduledRequests).toEqual([
    {
      content: {
        title: 'Due today',
        body: 'Book movers',
        data: { url: CHECKLIST_URL },
        sound: true,
      },
      trigger: { type: 'date', date: new Date('2027-03-02T09:00:00Z'), channelId: 'reminders' },
    },
  ]);
});

it('skips a notification whose time is not in the future', async () => {
  await notifications.replaceSchedule([
    buildNotification('Now', '2027-03-01T09:00:00Z'),
    buildNotification('Tomorrow'),
  ]);

  expect(scheduledRequests.map(({ content }) => content.title)).toEqual(['Tomorrow']);
});

it('keeps only the last of two overlapping schedules', async () => {
  await Promise.all([
    notifications.replaceSchedule([buildNotification('First'), buildNotification('Second')]),
    notifications.replaceSchedule([buildNotification('Third')]),
  ]);

  expect(scheduledRequests.map(({ content }) => content.title)).toEqual(['Third']);
});

it('reports the URL of a tap', () => {
  notifications.subscribeToTaps(listener);

  emitTap();

  expect(listener.mock.calls).toEqual([[CHECKLIST_URL]]);
});

it('consumes the tap that launched the app', () => {
  ExpoNotifications.getLastNotificationResponse.mockReturnValueOnce(TAP_RESPONSE);

  notifications.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[CHECKLIST_URL]]);
  expect(ExpoNotifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

it('reports a launch tap once when it also arrives as an event', () => {
  ExpoNotifications.getLastNotificationResponse.mockReturnValueOnce(TAP_RESPONSE);
  notifications.subscribeToTaps(listener);

  emitTap();

  expect(listener).toHaveBeenCalledTimes(1);
});

it('removes the native listener on unsubscribe', () => {
  const unsubscribe = notifications.subscribeToTaps(listener);

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
