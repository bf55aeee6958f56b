import { keepPreviousData } from '@tanstack/react-query';
import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { countMonthWears } from '../../db/wearRepository';
import { toMonth } from '../../modules/dates/day';
import { isArchived, listItemsInScope } from '../../modules/items/item';
import {
  getTotals,
  listBestValueItems,
  listCategoryTotals,
  listChartMonths,
  listIdleItems,
} from '../../modules/stats/stats';
import type { MonthlyWearCount } from '../../modules/stats/stats';
import { QUERY_KEYS } from '../data/queryCache';
import { useDbQuery } from '../data/useDbQuery';
import { useToday } from '../dates/useToday';
import { useItems } from '../items/useItems';

/** Every figure, list and chart of the Stats tab, for one scope. */
export function useStats(includesArchived: boolean) {
  const today = useToday();
  const subscribed = useIsFocused();
  const itemsQuery = useItems({ subscribed });
  const itemsById = itemsQuery.isSuccess ? itemsQuery.data : undefined;

  const monthsQuery = useDbQuery<MonthlyWearCount[]>(
    [...QUERY_KEYS.records, 'monthlyWears', toMonth(today), includesArchived],
    db =>
      Promise.all(
        listChartMonths(today).map(async month => ({
          month,
          wearCount: await countMonthWears(db, month, includesArchived),
        })),
      ),
    { subscribed, placeholderData: keepPreviousData },
  );

  const stats = useMemo(() => {
    if (!itemsById) {
      return undefined;
    }
    const items = listItemsInScope(itemsById, includesArchived);
    return {
      totals: getTotals(items),
      archivedUnwornCount: getTotals(items.filter(isArchived)).unwornCount,
      bestValueItems: listBestValueItems(items),
      idleItems: listIdleItems(items, today),
      categoryTotals: listCategoryTotals(items),
      hasArchivedItems: Array.from(itemsById.values()).some(isArchived),
    };
  }, [includesArchived, itemsById, today]);

  return { stats, itemsQuery, monthsQuery };
}
