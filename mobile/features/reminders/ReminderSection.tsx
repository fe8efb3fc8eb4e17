import { formatTimeOfDay } from '@boxturtle/domain';
import range from 'lodash/range';
import { useState, type ReactElement } from 'react';
import { Chip, ChipGroup, ListRow, RowGroup, Section, Sheet, SwitchRow } from '../../shared/ui';
import { useSetting } from '../common/useSetting';
import { NotificationsDeniedBanner } from './NotificationsDeniedBanner';
import { REMINDER_MINUTE_SETTING, REMINDERS_ENABLED_SETTING } from './reminderSettings';
import { useEnableReminders } from './useEnableReminders';

const DAY_PERIODS = [
  { label: 'Morning', minutes: range(6 * 60, 12 * 60, 30) },
  { label: 'Afternoon', minutes: range(12 * 60, 18 * 60, 60) },
  { label: 'Evening', minutes: range(18 * 60, 23 * 60, 60) },
];

export function ReminderSection(): ReactElement {
  const [areRemindersEnabled, setAreRemindersEnabled] = useSetting(REMINDERS_ENABLED_SETTING);
  const [minuteOfDay, setMinuteOfDay] = useSetting(REMINDER_MINUTE_SETTING);
  const { enableReminders, isPermissionDenied } = useEnableReminders();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const selectTime = (minute: number): void => {
    setMinuteOfDay(minute);
    setIsSheetOpen(false);
  };

  return (
    <Section label="Reminders">
      <RowGroup>
        <SwitchRow
          title="Remind me"
          subtitle="Once a day, when something is due"
          icon="bell"
          tint="pink"
          isOn={areRemindersEnabled}
          onChange={(isOn) => (isOn ? enableReminders() : setAreRemindersEnabled(false))}
        />
        {areRemindersEnabled && (
          <ListRow
            title="Time"
            icon="clock"
            tint="violet"
            value={formatTimeOfDay(minuteOfDay)}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </RowGroup>
      {isPermissionDenied && <NotificationsDeniedBanner />}
      <Sheet title="Reminder time" isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        {DAY_PERIODS.map(({ label, minutes }) => (
          <Section key={label} label={label}>
            <ChipGroup>
              {minutes.map((minute) => (
                <Chip
                  key={minute}
                  label={formatTimeOfDay(minute)}
                  isSelected={minute === minuteOfDay}
                  onPress={() => selectTime(minute)}
                />
              ))}
            </ChipGroup>
          </Section>
        ))}
      </Sheet>
    </Section>
  );
}
