import fc from 'fast-check';
import {
  getAverageCostPerWear,
  getCombinedCostPerWear,
  getCostPerWear,
  getExactCostPerWear,
} from '../../../src/modules/items/costPerWear';
import { MAX_PRICE_MINOR } from '../../../src/modules/money/price';

const createTotals = (priceMinor, wearCount) => ({ priceMinor, wearCount });

test.each([
  [12_000, 0, null],
  [0, 0, null],
  [0, 5, 0],
  [12_000, 1, 12_000],
  [12_000, 2, 6000],
  [1000, 3, 333],
  [2000, 3, 667],
  [1001, 2, 501],
])('a price of %i over %i wears costs %s per wear', (priceMinor, wearCount, cost) => {
  expect(getCostPerWear({ priceMinor, wearCount })).toBe(cost);
});

test('each wear lowers the exact cost of an item that has a price', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: MAX_PRICE_MINOR }),
      fc.integer({ min: 1, max: 50_000 }),
      (priceMinor, wearCount) => {
        expect(getExactCostPerWear(createTotals(priceMinor, wearCount + 1))).toBeLessThan(
          getExactCostPerWear(createTotals(priceMinor, wearCount)),
        );
      },
    ),
    { seed: 1 },
  );
});

describe('the average', () => {
  test('includes free items and omits unworn ones', () => {
    expect(
      getAverageCostPerWear([createTotals(1000, 1), createTotals(0, 4), createTotals(9000, 0)]),
    ).toBe(500);
  });

  test('is rounded once, from the exact costs', () => {
    // The mean of 100.5 and 100 is 100.25; that of the displayed 101 and 100 is 100.5.
    expect(getAverageCostPerWear([createTotals(201, 2), createTotals(100, 1)])).toBe(100);
  });

  test('rounds an exact half up, although the costs are recurring fractions', () => {
    // The exact costs sum to 6274, so their mean is 1568.5.
    const items = [
      createTotals(8599, 4),
      createTotals(9899, 12),
      createTotals(4799, 2),
      createTotals(5399, 6),
    ];

    expect(getAverageCostPerWear(items)).toBe(1569);
  });

  test('is null when nothing is worn', () => {
    expect(getAverageCostPerWear([createTotals(9000, 0)])).toBeNull();
  });
});

describe('the combined cost', () => {
  test('is the sum of the displayed costs of the worn items', () => {
    expect(
      getCombinedCostPerWear([createTotals(2000, 3), createTotals(2000, 3), createTotals(9000, 0)]),
    ).toBe(1334);
  });

  test('is 0 when only a free item is worn', () => {
    expect(getCombinedCostPerWear([createTotals(0, 1), createTotals(9000, 0)])).toBe(0);
  });

  test('is null when nothing is worn', () => {
    expect(getCombinedCostPerWear([createTotals(9000, 0)])).toBeNull();
  });
});
