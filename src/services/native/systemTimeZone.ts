// Hermes caches the time zone, so the local getters of `Date` can be wrong after travel.
// These conversions query the system for its time zone on every call.
import { getTimeZone } from 'react-native-localize';
import { toDay, toUtcMidnight } from '../../modules/dates/day';
import type { Day } from '../../modules/dates/day';

const HALF_DAY_MILLISECONDS = 43_200_000;

const dayConverterByTimeZone = new Map<string, (instant: Date) => Day>();

function createDayConverter(timeZone: string): (instant: Date) => Day {
  try {
    const dateFormat = new Intl.DateTimeFormat('en-US', {
      timeZone,
      calendar: 'gregory',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
    return instant => {
      const [month, dayOfMonth, year] = dateFormat.format(instant).split('/');
      return `${year}-${month}-${dayOfMonth}`;
    };
  } catch {
    // Intl rejects some system identifiers, such as GMT+05:00. Use the engine's time zone then.
    return toDay;
  }
}

/** Returns the calendar date of `instant` in the system time zone. */
export function toSystemDay(instant: Date): Day {
  const timeZone = getTimeZone();
  const convertToDay = dayConverterByTimeZone.get(timeZone) ?? createDayConverter(timeZone);
  dayConverterByTimeZone.set(timeZone, convertToDay);
  return convertToDay(instant);
}

/** Returns an instant that falls on `day` in the system time zone. */
export function toSystemInstant(day: Day): Date {
  const utcMidnight = toUtcMidnight(day);
  const utcNoon = new Date(utcMidnight.getTime() + HALF_DAY_MILLISECONDS);
  // From UTC+12 eastwards, UTC noon falls on the next day.
  return toSystemDay(utcNoon) === day ? utcNoon : utcMidnight;
}
