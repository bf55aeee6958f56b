import { addDays, countDaysBetween, getFirstDay, getLastDay, toUtcMidnight } from './day';
import type { Day, Month } from './day';

const DAYS_PER_WEEK = 7;

/**
 * Returns whole weeks that cover `month`, including the days of adjacent months.
 * `firstWeekday` is 0 for Sunday through 6 for Saturday.
 */
export function buildMonthGrid(month: Month, firstWeekday: number): Day[][] {
  const firstDay = getFirstDay(month);
  const leadingDayCount =
    (toUtcMidnight(firstDay).getUTCDay() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const startDay = addDays(firstDay, -leadingDayCount);
  const weekCount = Math.ceil((countDaysBetween(startDay, getLastDay(month)) + 1) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) =>
      addDays(startDay, weekIndex * DAYS_PER_WEEK + dayIndex),
    ),
  );
}
