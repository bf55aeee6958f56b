import { countDaysBetween, toDay } from '../dates/day';
import type { Day } from '../dates/day';
import { MAX_PRIOR_WEAR_COUNT } from './item';
import type { Item } from './item';

export const DAYS_PER_YEAR = 365;

/** The wears per year that each everyday description stands for. */
export const WEAR_FREQUENCIES = { twiceWeekly: 104, weekly: 52, monthly: 12, rarely: 4 } as const;
type WearFrequency = keyof typeof WEAR_FREQUENCIES;
export const WEAR_FREQUENCY_NAMES = Object.keys(WEAR_FREQUENCIES) as WearFrequency[];

export function countDaysOwned(item: Pick<Item, 'purchaseDate' | 'createdAt'>, today: Day): number {
  return Math.max(0, countDaysBetween(item.purchaseDate ?? toDay(item.createdAt), today));
}

/** Returns the earlier of the day the item was added and the day of its first dated wear. */
export function getTrackingStart(item: { createdAt: string; firstWornOn: Day | null }): Day {
  const createdOn = toDay(item.createdAt);
  return item.firstWornOn !== null && item.firstWornOn < createdOn ? item.firstWornOn : createdOn;
}

export function estimatePriorWears(
  frequency: WearFrequency,
  purchaseDate: Day,
  trackingStart: Day,
): number {
  const yearCount = Math.max(0, countDaysBetween(purchaseDate, trackingStart)) / DAYS_PER_YEAR;
  return Math.min(MAX_PRIOR_WEAR_COUNT, Math.round(yearCount * WEAR_FREQUENCIES[frequency]));
}
