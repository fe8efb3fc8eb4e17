import { useState } from 'react';
import { useForegroundEffect } from '../../shared/hooks/useAppStateEffect';
import { useServices } from '../common/useServices';
import { useSetting } from '../common/useSetting';
import { REMINDER_OFFER_SETTING, REMINDERS_ENABLED_SETTING } from './reminderSettings';

interface ReminderEnabling {
  /** Requests permission, and resolves to whether reminders are now on. */
  enableReminders: () => Promise<boolean>;
  isPermissionDenied: boolean;
}

export function useEnableReminders(): ReminderEnabling {
  const { notifications } = useServices();
  const [, setAreRemindersEnabled] = useSetting(REMINDERS_ENABLED_SETTING);
  const [, setOfferState] = useSetting(REMINDER_OFFER_SETTING);
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  const applyPermission = (isGranted: boolean): boolean => {
    setIsPermissionDenied(!isGranted);
    setAreRemindersEnabled(isGranted);
    if (isGranted) setOfferState('answered');
    return isGranted;
  };

  useForegroundEffect(() => {
    if (isPermissionDenied) void notifications.hasPermission().then(applyPermission);
  });

  const enableReminders = (): Promise<boolean> =>
    notifications.requestPermission().then(applyPermission);
  return { enableReminders, isPermissionDenied };
}
