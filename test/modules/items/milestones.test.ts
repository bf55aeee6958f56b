import fc from 'fast-check';
import { getNextCostTarget, isMilestone } from '../../../src/modules/items/milestones';
import { MAX_PRICE_MINOR } from '../../../src/modules/money/price';

test('milestones are the first wear, 10, 30, 50 and each 100', () => {
  expect([...Array(351).keys()].filter(isMilestone)).toEqual([1, 10, 30, 50, 100, 200, 300]);
});

test.each([
  [12_000, 100, 100, 20],
  [12_000, 119, 100, 1],
  [12_000, 120, 50, 120],
  [12_000, 1, 10_000, 1],
  [MAX_PRICE_MINOR, 1, 5_000_000, 1],
])(
  'a price of %i at %i wears reaches %i after %i more',
  (priceMinor, wearCount, costMinor, remainingWearCount) => {
    expect(getNextCostTarget({ priceMinor, wearCount })).toEqual({ costMinor, remainingWearCount });
  },
);

test.each([
  ['an unworn item', 12_000, 0],
  ['a free item', 0, 5],
  ['an item at 0.01 per wear', 100, 100],
])('%s has no target', (_name, priceMinor, wearCount) => {
  expect(getNextCostTarget({ priceMinor, wearCount })).toBeNull();
});

test('the remaining wears are the fewest that reach the target', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 2000, max: MAX_PRICE_MINOR }),
      fc.integer({ min: 1, max: 1000 }),
      (priceMinor, wearCount) => {
        const { costMinor, remainingWearCount } = getNextCostTarget({ priceMinor, wearCount });
        const targetWearCount = wearCount + remainingWearCount;

        expect(remainingWearCount).toBeGreaterThan(0);
        expect(priceMinor / targetWearCount).toBeLessThanOrEqual(costMinor);
        expect(priceMinor / (targetWearCount - 1)).toBeGreaterThan(costMinor);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
