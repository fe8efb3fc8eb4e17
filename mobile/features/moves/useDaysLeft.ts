import { countDaysBetween } from '@boxturtle/domain';
import { useToday } from '../common/TodayProvider';
import { useCurrentMove } from './MoveSelectionProvider';

/** Returns the days from today to the current move's date; negative after the move. */
export function useDaysLeft(): number {
  return countDaysBetween(useToday(), useCurrentMove().movingDate);
}
