import { act, screen, waitFor } from '@testing-library/react-native';
import { buildCustomTask } from '../../../../dev/samples/recordBuilders';
import {
  openSettings,
  pressButton,
  pressByRole,
  setAppState,
} from '../../../__tests__/support/interactions';
import { renderApp } from '../../../__tests__/support/renderApp';

async function completeFirstTask() {
  const task = [
    buildCustomTask({ title: 'First' }),
    buildCustomTask({ title: 'Second', dayOffset: -59 }),
  ];
  const { services, restartApp } = await renderApp({ records: { task } });
  await pressByRole('checkbox', 'First');
  return { notifications: services.notifications, restartApp };
}

async function enableReminders() {
  const { notifications } = await completeFirstTask();
  await pressButton('Remind me');
  await waitFor(() => expect(notifications.getSchedule()).not.toEqual([]));
  return notifications;
}

it('schedules reminders when the offer after the first completed task is accepted', async () => {
  const notifications = await enableReminders();

  expect(notifications.getSchedule()[0]).toMatchObject({
    body: 'Second',
    url: 'boxturtle://checklist',
  });
});

it('does not repeat a declined offer', async () => {
  const { restartApp } = await completeFirstTask();
  await pressButton('No thanks');
  await restartApp();

  await pressByRole('checkbox', 'Second');

  expect(screen.queryByRole('button', { name: 'Remind me' })).toBeNull();
});

it('explains a denied permission', async () => {
  const { notifications } = await completeFirstTask();
  notifications.setPermission('denied');

  await pressButton('Remind me');

  expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
});

it('enables reminders after permission is granted in the system settings', async () => {
  const { notifications } = await completeFirstTask();
  notifications.setPermission('denied');
  await pressButton('Remind me');
  notifications.setPermission('granted');

  await setAppState('active');

  await waitFor(() => expect(notifications.getSchedule()).not.toEqual([]));
});

it('removes the reminder of a completed task before the app is suspended', async () => {
  const notifications = await enableReminders();
  await pressByRole('checkbox', 'Second');

  await setAppState('background');

  expect(notifications.getSchedule().map(({ body }) => body)).not.toContain('Second');
});

it('opens the checklist when a reminder is tapped', async () => {
  const notifications = await enableReminders();
  await openSettings();

  await act(async () => notifications.emitTap('boxturtle://checklist'));

  expect(await screen.findByRole('tab', { name: 'Checklist' })).toBeSelected();
});

it('moves reminders to the selected time', async () => {
  const notifications = await enableReminders();
  await openSettings();
  await pressButton(/^Time/);

  await pressByRole('radio', '7:00 PM');

  await waitFor(() => expect(notifications.getSchedule()[0].triggerAt.getHours()).toBe(19));
});

it('cancels all reminders when they are turned off', async () => {
  const notifications = await enableReminders();
  await openSettings();

  await pressByRole('switch', /^Remind me/);

  await waitFor(() => expect(notifications.getSchedule()).toEqual([]));
});
