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

export function useDayWears(day: Day) {
  return useDbQuery([...QUERY_KEYS.records, 'dayWears', day], db => listDayWears(db, day));
}

export function useCalendarDays(month: Month) {
  return useDbQuery([...QUERY_KEYS.records, 'calendarDays', month], db =>
    listCalendarDays(db, month),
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
