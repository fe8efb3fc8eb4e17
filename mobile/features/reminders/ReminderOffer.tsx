import { formatTimeOfDay } from '@boxturtle/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { GUTTER, spacing } from '../../shared/theme';
import { Banner, Button, useIsToastVisible, useShowToast } from '../../shared/ui';
import { useSetting, useSettingValue } from '../common/useSetting';
import { NotificationsDeniedBanner } from './NotificationsDeniedBanner';
import { REMINDER_MINUTE_SETTING, REMINDER_OFFER_SETTING } from './reminderSettings';
import { useEnableReminders } from './useEnableReminders';

/** Without a delay, the offer would cover the pressed row on a small screen. */
const OFFER_DELAY_MS = 1200;

/** Renders below the checklist, so that its appearance does not move the rows. */
export function ReminderOffer(): ReactElement | null {
  const [offerState, setOfferState] = useSetting(REMINDER_OFFER_SETTING);
  const minuteOfDay = useSettingValue(REMINDER_MINUTE_SETTING);
  const { enableReminders, isPermissionDenied } = useEnableReminders();
  const showToast = useShowToast();
  const [delayedState] = useDebounce(offerState, OFFER_DELAY_MS);
  // A toast would cover the buttons.
  const isToastVisible = useIsToastVisible();
  if (offerState !== 'visible' || delayedState !== 'visible' || isToastVisible) return null;

  const acceptOffer = async (): Promise<void> => {
    if (!(await enableReminders())) return;
    const message = `Reminders come at ${formatTimeOfDay(minuteOfDay)}. Change the time in Settings.`;
    showToast({ message, icon: 'bell' });
  };
  const declineButton = (
    <Button
      label="No thanks"
      variant="text"
      size="compact"
      onPress={() => setOfferState('answered')}
    />
  );

  return (
    <View style={styles.offer}>
      {isPermissionDenied ? (
        <NotificationsDeniedBanner>{declineButton}</NotificationsDeniedBanner>
      ) : (
        <Banner icon="bell" tint="green" title="Want a nudge when tasks are due?">
          <Button label="Remind me" size="compact" onPress={acceptOffer} />
          {declineButton}
        </Banner>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { paddingHorizontal: GUTTER, paddingVertical: spacing.sm },
});
