import {
  generateTasks,
  planReminders,
  type Cost,
  type Move,
  type Reminder,
  type Room,
  type TaskRecord,
} from '@boxturtle/domain';
import { useEffect } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { useBackgroundEffect, useForegroundEffect } from '../../shared/hooks/useAppStateEffect';
import { LINK_PREFIX } from '../common/routes';
import { useRecords } from '../common/useRecords';
import { useReportError } from '../common/useReportError';
import { useServices } from '../common/useServices';
import { useSetting, useSettingValue } from '../common/useSetting';
import { useMoveSelection } from '../moves/MoveSelectionProvider';
import { useRooms } from '../rooms/useRooms';
import { REMINDER_MINUTE_SETTING, REMINDERS_ENABLED_SETTING } from './reminderSettings';

const SCHEDULE_DELAY_MS = 500;

interface ReminderSource {
  move: Move;
  rooms: Room[];
  taskRecords: TaskRecord[];
  costs: Cost[];
}

/** Returns null while reminders are off, so that edits cause no rescheduling. */
function useReminderSource(isEnabled: boolean): ReminderSource | null {
  const { activeMove } = useMoveSelection();
  const moveId = activeMove?.id ?? '';
  const rooms = useRooms(moveId);
  const taskRecords = useRecords('task', moveId);
  const costs = useRecords('cost', moveId);
  return isEnabled && activeMove ? { move: activeMove, rooms, taskRecords, costs } : null;
}

function listReminders(
  { move, rooms, taskRecords, costs }: ReminderSource,
  minuteOfDay: number,
): Reminder[] {
  const tasks = generateTasks(move, rooms, taskRecords);
  return planReminders({ move, tasks, costs }, minuteOfDay, new Date());
}

/** Keeps the scheduled notifications equal to the active move's reminders. */
export function ReminderScheduler(): null {
  const { notifications } = useServices();
  const reportError = useReportError();
  const [isEnabled, setIsEnabled] = useSetting(REMINDERS_ENABLED_SETTING);
  const minuteOfDay = useSettingValue(REMINDER_MINUTE_SETTING);
  const source = useReminderSource(isEnabled);

  const replaceSchedule = async (): Promise<void> => {
    // Permission can be revoked in the system settings; the switch must then show off.
    if (isEnabled && !(await notifications.hasPermission())) return setIsEnabled(false);
    const reminders = source ? listReminders(source, minuteOfDay) : [];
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
  }, [updateSchedule, source, minuteOfDay]);
  // The time zone can change while the app is in the background.
  useForegroundEffect(updateSchedule);
  useBackgroundEffect(updateSchedule.flush);

  return null;
}
