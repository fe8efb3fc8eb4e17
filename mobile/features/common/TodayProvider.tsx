import { addDays, getLocalDate, getLocalInstant, type CalendarDate } from '@boxturtle/domain';
import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useForegroundEffect } from '../../shared/hooks/useAppStateEffect';
import { useRequiredContext } from '../../shared/hooks/useRequiredContext';

const TodayContext = createContext<CalendarDate | null>(null);

/** Returns the device's local date, refreshed at midnight and on foreground. */
export function useToday(): CalendarDate {
  return useRequiredContext(TodayContext, 'TodayContext');
}

export function TodayProvider({ children }: PropsWithChildren): ReactElement {
  const [now, setNow] = useState(() => new Date());
  useForegroundEffect(() => setNow(new Date()));

  useEffect(() => {
    const nextMidnight = getLocalInstant(addDays(getLocalDate(now), 1), 0);
    const timer = setTimeout(() => setNow(new Date()), nextMidnight.getTime() - Date.now());
    return () => clearTimeout(timer);
  }, [now]);

  return <TodayContext value={getLocalDate(now)}>{children}</TodayContext>;
}
