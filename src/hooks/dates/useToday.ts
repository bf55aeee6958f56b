import { createContext, useContext, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { Day } from '../../modules/dates/day';
import { useServices } from '../../services/ServicesContext';

const MILLISECONDS_PER_MINUTE = 60_000;

export const TodayContext = createContext<Day>('');

/** The day to display. An action reads the clock instead, at the moment that it happens. */
export function useToday(): Day {
  return useContext(TodayContext);
}

/** Reads the clock on each minute, which covers midnight in any zone, and on app state changes. */
export function useClockDay(): Day {
  const { clock } = useServices();
  const [today, setToday] = useState(() => clock.getToday());
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function readClock() {
      clearTimeout(timer);
      setToday(clock.getToday());
      const elapsedMs = Date.parse(clock.getTimestamp()) % MILLISECONDS_PER_MINUTE;
      timer = setTimeout(readClock, MILLISECONDS_PER_MINUTE - elapsedMs);
    }
    readClock();
    const subscription = AppState.addEventListener('change', readClock);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [clock]);
  return today;
}
