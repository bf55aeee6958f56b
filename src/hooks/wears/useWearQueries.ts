import { keepPreviousData } from '@tanstack/react-query';
import {
  countItemWearsByDay,
  listCalendarDays,
  listDayWears,
  listItemWears,
} from '../../db/wearRepository';
import type { Day, Month } from '../../modules/dates/day';
import { QUERY_KEYS } from '../data/queryCache';
import { useDbQuery } from '../data/useDbQuery';
import { usePagedRecords } from '../data/usePagedRecords';

/** `data` stays on the previous day until the new one is read, so that a list does not flash. */
export function useDayWears(day: Day) {
  return useDbQuery([...QUERY_KEYS.records, 'dayWears', day], db => listDayWears(db, day), {
    placeholderData: keepPreviousData,
  });
}

/** `data.month` stays on the previous month until the new one is read. */
export function useCalendarMonth(month: Month) {
  return useDbQuery(
    [...QUERY_KEYS.records, 'calendarMonth', month],
    async db => ({ month, days: await listCalendarDays(db, month) }),
    { placeholderData: keepPreviousData },
  );
}

export function useDailyWearCounts(itemId: string) {
  return useDbQuery([...QUERY_KEYS.records, 'dailyWearCounts', itemId], db =>
    countItemWearsByDay(db, itemId),
  );
}

export function useItemWears(itemId: string) {
  return usePagedRecords(['itemWears', itemId], (db, limit) => listItemWears(db, itemId, limit));
}
