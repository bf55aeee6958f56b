import { addDays, addMonths, toMonth } from '../dates/day';
import type { Day, Month } from '../dates/day';
import { getAverageCostPerWear, getCostPerWear } from '../items/costPerWear';
import { CATEGORIES, isFree, isWorn } from '../items/item';
import type { Category, ItemSummary } from '../items/item';
import { sortItems } from '../items/itemList';

const RANKING_LENGTH = 5;
const CHART_MONTH_COUNT = 6;
const MIN_IDLE_DAY_COUNT = 60;

export type Totals = {
  itemCount: number;
  unwornCount: number;
  wearCount: number;
  valueMinor: number;
  /** The mean of the worn items' costs per wear. */
  averageCost: number | null;
  /** Total value divided by total wears. */
  overallCost: number | null;
};

export type CategoryTotals = Totals & { category: Category };
export type MonthlyWearCount = { month: Month; wearCount: number };

export function getTotals(items: readonly ItemSummary[]): Totals {
  const wearCount = items.reduce((sum, item) => sum + item.wearCount, 0);
  const valueMinor = items.reduce((sum, item) => sum + item.priceMinor, 0);
  return {
    itemCount: items.length,
    unwornCount: items.filter(item => !isWorn(item)).length,
    wearCount,
    valueMinor,
    averageCost: getAverageCostPerWear(items),
    overallCost: getCostPerWear({ priceMinor: valueMinor, wearCount }),
  };
}

export function listBestValueItems(items: readonly ItemSummary[]): ItemSummary[] {
  const candidates = items.filter(item => isWorn(item) && !isFree(item));
  return sortItems(candidates, 'lowestCost').slice(0, RANKING_LENGTH);
}

/** Returns the items whose last dated wear is oldest, and at least 60 days before `today`. */
export function listIdleItems(items: readonly ItemSummary[], today: Day): ItemSummary[] {
  const latestDay = addDays(today, -MIN_IDLE_DAY_COUNT);
  const candidates = items.filter(item => item.lastWornOn !== null && item.lastWornOn <= latestDay);
  return sortItems(candidates, 'leastRecentlyWorn').slice(0, RANKING_LENGTH);
}

/** Returns the totals of each category that has an item, most worn first. */
export function listCategoryTotals(items: readonly ItemSummary[]): CategoryTotals[] {
  return CATEGORIES.map(category => ({
    category,
    ...getTotals(items.filter(item => item.category === category)),
  }))
    .filter(totals => totals.itemCount > 0)
    .sort((first, second) => second.wearCount - first.wearCount);
}

/** Returns the months of the wears chart, ending with the month of `today`. */
export function listChartMonths(today: Day): Month[] {
  return Array.from({ length: CHART_MONTH_COUNT }, (_month, index) =>
    addMonths(toMonth(today), index + 1 - CHART_MONTH_COUNT),
  );
}
