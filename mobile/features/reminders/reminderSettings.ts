import type { Setting } from '../../services/settings/settingsStore';

export const REMINDERS_ENABLED_SETTING: Setting<boolean> = {
  key: 'areRemindersEnabled',
  defaultValue: false,
};

export const REMINDER_MINUTE_SETTING: Setting<number> = {
  key: 'reminderMinuteOfDay',
  defaultValue: 9 * 60,
};

/** The offer becomes visible at the first completed task and stays until it is answered. */
export const REMINDER_OFFER_SETTING: Setting<'notOffered' | 'visible' | 'answered'> = {
  key: 'reminderOffer',
  defaultValue: 'notOffered',
};
