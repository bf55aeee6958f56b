import { isWorn } from './item';

export type WearTotals = { priceMinor: number; wearCount: number };

/** Returns the unrounded cost per wear in minor units, or null when `wearCount` is 0. */
export function getExactCostPerWear({ priceMinor, wearCount }: WearTotals): number | null {
  return wearCount === 0 ? null : priceMinor / wearCount;
}

/** Returns the cost per wear rounded for display, or null when `wearCount` is 0. */
export function getCostPerWear(totals: WearTotals): number | null {
  const exactCost = getExactCostPerWear(totals);
  return exactCost === null ? null : Math.round(exactCost);
}

/** Returns the mean cost per wear of the worn `items`, rounded once, or null if none is worn. */
export function getAverageCostPerWear(items: readonly WearTotals[]): number | null {
  const wornItems = items.filter(isWorn);
  const costSum = wornItems.reduce((sum, item) => sum + (getExactCostPerWear(item) ?? 0), 0);
  // `toFixed` removes the floating-point error that would round an exact half down.
  return wornItems.length === 0
    ? null
    : Math.round(Number((costSum / wornItems.length).toFixed(6)));
}

/** Returns the sum of the displayed costs of the worn `items`, or null if none is worn. */
export function getCombinedCostPerWear(items: readonly WearTotals[]): number | null {
  const costSum = items.reduce((sum, item) => sum + (getCostPerWear(item) ?? 0), 0);
  return items.some(isWorn) ? costSum : null;
}
