import { countDaysBetween } from '../dates/day';
import type { Day } from '../dates/day';
import type { DailyWearCount } from '../wears/wear';
import { getCostPerWear } from './costPerWear';
import type { Item } from './item';

const MAX_POINT_COUNT = 60;

/** `timeFraction` is the position of `day` between the first wear (0) and the end (1). */
export type CostPoint = { day: Day; timeFraction: number; costMinor: number };

/**
 * Returns the cost per wear at the end of each day in `dailyCounts` (oldest first), extended to
 * `today` and thinned for a chart. The result is empty for fewer than 2 days with wears.
 */
export function buildCostHistory(
  { priceMinor, priorWearCount }: Pick<Item, 'priceMinor' | 'priorWearCount'>,
  dailyCounts: readonly DailyWearCount[],
  today: Day,
): CostPoint[] {
  let wearCount = priorWearCount;
  const points = dailyCounts.map(dailyCount => {
    wearCount += dailyCount.wearCount;
    return { day: dailyCount.wornOn, costMinor: getCostPerWear({ priceMinor, wearCount }) ?? 0 };
  });
  const firstPoint = points[0];
  const lastPoint = points.at(-1);
  if (!firstPoint || !lastPoint || firstPoint === lastPoint) {
    return [];
  }
  const endDay = lastPoint.day > today ? lastPoint.day : today;
  const stride = Math.ceil(points.length / MAX_POINT_COUNT);
  const thinnedPoints = points.filter((point, index) => index % stride === 0 && point.day < endDay);
  const spanDayCount = countDaysBetween(firstPoint.day, endDay);
  return [...thinnedPoints, { ...lastPoint, day: endDay }].map(point => ({
    ...point,
    timeFraction: countDaysBetween(firstPoint.day, point.day) / spanDayCount,
  }));
}
