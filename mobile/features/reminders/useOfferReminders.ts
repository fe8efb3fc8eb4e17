import { useSetting } from '../common/useSetting';
import { REMINDER_OFFER_SETTING } from './reminderSettings';

/** Returns a function that shows `ReminderOffer`, unless it was shown before. */
export function useOfferReminders(): () => void {
  const [offerState, setOfferState] = useSetting(REMINDER_OFFER_SETTING);
  return () => {
    if (offerState === 'notOffered') setOfferState('visible');
  };
}
