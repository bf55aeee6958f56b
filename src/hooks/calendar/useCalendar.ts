import { useMemo, useState } from 'react';
import { getFirstDay, toMonth } from '../../modules/dates/day';
import type { Month } from '../../modules/dates/day';
import { getCombinedCostPerWear } from '../../modules/items/costPerWear';
import { pickItems } from '../../modules/items/item';
import type { ItemSummary, ItemsById } from '../../modules/items/item';
import { groupWearsByOutfit } from '../../modules/wears/wear';
import type { WearEntry, WearGroup } from '../../modules/wears/wear';
import { useToday } from '../dates/useToday';
import { useCalendarMonth, useDayWears } from '../wears/useWearQueries';

/** Wear `id`, at `index` in its `group`. `groupItems` are the group's distinct items. */
export type DayRow = {
  id: string;
  item: ItemSummary;
  index: number;
  group: WearGroup;
  groupItems: ItemSummary[];
};

function buildDayRows(wears: readonly WearEntry[], itemsById: ItemsById): DayRow[] {
  return groupWearsByOutfit(wears).flatMap(group => {
    const groupItems = pickItems(itemsById, [...new Set(group.wears.map(wear => wear.itemId))]);
    return group.wears.flatMap(({ id, itemId }, index) => {
      const item = itemsById.get(itemId);
      return item ? [{ id, item, index, group, groupItems }] : [];
    });
  });
}

export function useCalendar(itemsById: ItemsById) {
  const today = useToday();
  const [selectedDay, selectDay] = useState(today);
  const monthQuery = useCalendarMonth(toMonth(selectedDay));
  const dayQuery = useDayWears(selectedDay);

  const summariesByDay = useMemo(
    () =>
      new Map(
        monthQuery.data?.days.map(({ wornOn, wearCount, firstItemId }) => [
          wornOn,
          { wearCount, item: itemsById.get(firstItemId) },
        ]),
      ),
    [itemsById, monthQuery.data],
  );
  const dayRows = useMemo(
    () => buildDayRows(dayQuery.data ?? [], itemsById),
    [dayQuery.data, itemsById],
  );

  return {
    month: monthQuery.data?.month ?? toMonth(selectedDay),
    monthQuery,
    summariesByDay,
    selectedDay,
    dayQuery,
    dayRows,
    dayCost: getCombinedCostPerWear(dayRows.map(row => row.item)),
    selectDay,
    selectMonth: (newMonth: Month) =>
      selectDay(newMonth === toMonth(today) ? today : getFirstDay(newMonth)),
  };
}
