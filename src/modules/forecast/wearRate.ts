import { countDaysBetween } from '../dates/day';
import type { Day } from '../dates/day';
import type { ItemSummary } from '../items/item';
import { DAYS_PER_YEAR, getTrackingStart } from '../items/ownership';

const MIN_SPAN_DAY_COUNT = 30;
const MIN_ITEM_COUNT = 2;
export const MIN_WEARS_PER_YEAR = 1;

/** Returns null when the item's span is too short to give a rate. */
function getWearsPerYear(item: ItemSummary, today: Day): number | null {
  const { purchaseDate, priorWearCount } = item;
  const countsPriorWears = priorWearCount > 0 && purchaseDate !== null;
  const startDay = countsPriorWears ? purchaseDate : getTrackingStart(item);
  const wearCount = countsPriorWears ? item.wearCount : item.wearCount - priorWearCount;
  const spanDayCount = countDaysBetween(startDay, today);
  return spanDayCount < MIN_SPAN_DAY_COUNT ? null : (wearCount * DAYS_PER_YEAR) / spanDayCount;
}

function getMedian(values: readonly number[]): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  const middleIndex = (sortedValues.length - 1) / 2;
  const lowerValue = sortedValues[Math.floor(middleIndex)] ?? 0;
  const upperValue = sortedValues[Math.ceil(middleIndex)] ?? 0;
  return (lowerValue + upperValue) / 2;
}

/** Returns the rounded median wears per year of `items`, or null without enough evidence. */
export function getTypicalWearRate(items: readonly ItemSummary[], today: Day): number | null {
  const rates = items.map(item => getWearsPerYear(item, today)).filter(rate => rate !== null);
  const medianRate = getMedian(rates);
  const hasEvidence = rates.length >= MIN_ITEM_COUNT && medianRate >= MIN_WEARS_PER_YEAR;
  return hasEvidence ? Math.round(medianRate) : null;
}
