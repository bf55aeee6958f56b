import {
  getTotals,
  listBestValueItems,
  listCategoryTotals,
  listChartMonths,
  listIdleItems,
} from '../../../src/modules/stats/stats';
import { createItemSummary, getNames, TODAY } from '../support/records';

const COAT = createItemSummary({
  name: 'Coat',
  category: 'outerwear',
  priceMinor: 12_000,
  wearCount: 2,
});
const TEE = createItemSummary({ name: 'Tee', category: 'tops', priceMinor: 2000, wearCount: 4 });
const SHIRT = createItemSummary({ name: 'Shirt', category: 'tops', priceMinor: 8000 });

describe('totals', () => {
  test('count every item, but average only the worn ones', () => {
    expect(getTotals([COAT, TEE, SHIRT])).toEqual({
      itemCount: 3,
      unwornCount: 1,
      wearCount: 6,
      valueMinor: 22_000,
      averageCost: 3250,
      overallCost: 3667,
    });
  });

  test('have no cost when nothing is worn', () => {
    expect(getTotals([SHIRT])).toMatchObject({
      valueMinor: 8000,
      averageCost: null,
      overallCost: null,
    });
  });

  test('by category omit the categories without items', () => {
    expect(listCategoryTotals([COAT, TEE, SHIRT])).toMatchObject([
      { category: 'tops', itemCount: 2, wearCount: 4, averageCost: 500 },
      { category: 'outerwear', itemCount: 1, wearCount: 2, averageCost: 6000 },
    ]);
  });
});

describe('the best-value list', () => {
  test('omits unworn and free items', () => {
    const gift = createItemSummary({ name: 'Gift', priceMinor: 0, wearCount: 9 });

    expect(getNames(listBestValueItems([COAT, gift, SHIRT, TEE]))).toEqual(['Tee', 'Coat']);
  });

  test('holds the 5 lowest costs', () => {
    const items = [3, 7, 1, 5, 2, 6, 4].map(wearCount => createItemSummary({ wearCount }));

    expect(listBestValueItems(items).map(item => item.wearCount)).toEqual([7, 6, 5, 4, 3]);
  });
});

describe('the idle list', () => {
  function listIdleDays(lastWornDays) {
    const items = lastWornDays.map(lastWornOn => createItemSummary({ wearCount: 1, lastWornOn }));
    return listIdleItems(items, TODAY).map(item => item.lastWornOn);
  }

  test('starts at 60 days since the last wear', () => {
    expect(listIdleDays(['2026-01-15', '2026-01-14'])).toEqual(['2026-01-14']);
  });

  test('omits an item that has only earlier wears', () => {
    expect(listIdleDays([null])).toEqual([]);
  });

  test('holds the 5 oldest last wears, oldest first', () => {
    const days = [1, 2, 3, 4, 5, 6].map(month => `2025-0${month}-01`);

    expect(listIdleDays([...days].reverse())).toEqual(days.slice(0, 5));
  });
});

test.each(['2026-03-01', '2026-03-31'])('the chart on %s covers the last 6 months', today => {
  expect(listChartMonths(today)).toEqual([
    '2025-10',
    '2025-11',
    '2025-12',
    '2026-01',
    '2026-02',
    '2026-03',
  ]);
});
