import { getCostPerWear } from './costPerWear';
import type { WearTotals } from './costPerWear';

const EARLY_MILESTONE_WEAR_COUNTS = [1, 10, 30, 50];
const MILESTONE_INTERVAL = 100;

/** Round amounts in minor units, largest first: 50,000.00, 20,000.00, 10,000.00 … 0.01. */
const ROUND_AMOUNTS = [6, 5, 4, 3, 2, 1, 0].flatMap(exponent =>
  [5, 2, 1].map(digit => digit * 10 ** exponent),
);

type CostTarget = { costMinor: number; remainingWearCount: number };

export function isMilestone(wearCount: number): boolean {
  return (
    EARLY_MILESTONE_WEAR_COUNTS.includes(wearCount) ||
    (wearCount > 0 && wearCount % MILESTONE_INTERVAL === 0)
  );
}

/** Returns the next round amount below the displayed cost per wear, or null if there is none. */
export function getNextCostTarget(totals: WearTotals): CostTarget | null {
  const currentCost = getCostPerWear(totals) ?? 0;
  const costMinor = ROUND_AMOUNTS.find(amount => amount < currentCost);
  if (costMinor === undefined) {
    return null;
  }
  const remainingWearCount = Math.ceil(totals.priceMinor / costMinor) - totals.wearCount;
  return { costMinor, remainingWearCount };
}
