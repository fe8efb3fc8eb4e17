import { planReminders } from '@boxturtle/domain';
import { useEffect } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { useBackgroundEffect, useForegroundEffect } from '../../shared/hooks/useAppStateEffect';
import { useGeneratedTasks } from '../checklist/useTasks';
import { LINK_PREFIX } from '../common/routes';
import { useRecords } from '../common/useRecords';
import { useReportError } from '../common/useReportError';
import { useServices } from '../common/useServices';
import { useSetting, useSettingValue } from '../common/useSetting';
import { useMoveSelection } from '../moves/MoveSelectionProvider';
import { REMINDER_MINUTE_SETTING, REMINDERS_ENABLED_SETTING } from './reminderSettings';

const SCHEDULE_DELAY_MS = 500;

/** Keeps the scheduled notifications equal to the active move's reminders. */
export function ReminderScheduler(): null {
  const { notifications } = useServices();
  const reportError = useReportError();
  const [isEnabled, setIsEnabled] = useSetting(REMINDERS_ENABLED_SETTING);
  const minuteOfDay = useSettingValue(REMINDER_MINUTE_SETTING);
  const { activeMove } = useMoveSelection();
  const move = isEnabled ? activeMove : undefined;
  const tasks = useGeneratedTasks(move);
  const costs = useRecords('cost', move?.id ?? '');

  const replaceSchedule = async (): Promise<void> => {
    // Permission can be revoked in the system settings; the switch must then show off.
    if (isEnabled && !(await notifications.hasPermission())) return setIsEnabled(false);
    const reminders = move ? planReminders({ move, tasks, costs }, minuteOfDay, new Date()) : [];
    await notifications.replaceSchedule(
      reminders.map(({ destination, ...reminder }) => ({
        ...reminder,
        url: LINK_PREFIX + destination,
      })),
    );
  };
  const updateSchedule = useDebouncedCallback(() => {
    replaceSchedule().catch((error: unknown) =>
      reportError(error, 'Your reminders couldn’t be updated.'),
    );
  }, SCHEDULE_DELAY_MS);

  useEffect(() => {
    updateSchedule();
  }, [updateSchedule, move, tasks, costs, minuteOfDay]);
  // The time zone can change while the app is in the background.
  useForegroundEffect(updateSchedule);
  useBackgroundEffect(updateSchedule.flush);

  return null;
}
