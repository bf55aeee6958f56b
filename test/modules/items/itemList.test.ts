import {
  EMPTY_FILTER,
  filterItems,
  SORT_ORDERS,
  sortItems,
} from '../../../src/modules/items/itemList';
import { createItemSummary, getNames, TIMESTAMP } from '../support/records';

const ITEMS = Object.freeze([
  createItemSummary({
    name: 'Shoes',
    category: 'shoes',
    brand: 'Corvin',
    priceMinor: 8000,
    createdAt: '2026-01-02T09:00:00.000Z',
  }),
  createItemSummary({
    name: 'Tee',
    category: 'tops',
    brand: 'Vérane',
    notes: 'Corvin',
    priceMinor: 2000,
    wearCount: 4,
    lastWornOn: '2026-03-01',
    createdAt: '2026-01-03T09:00:00.000Z',
  }),
  createItemSummary({
    name: 'Coat',
    category: 'outerwear',
    priceMinor: 12_000,
    wearCount: 2,
    lastWornOn: '2026-03-10',
  }),
  createItemSummary({
    name: 'Gift',
    category: 'tops',
    priceMinor: 0,
    wearCount: 1,
    lastWornOn: '2025-12-01',
    createdAt: '2026-01-04T09:00:00.000Z',
  }),
]);

describe('sorting', () => {
  test.each([
    ['highestCost', ['Coat', 'Tee', 'Gift', 'Shoes']],
    ['lowestCost', ['Gift', 'Tee', 'Coat', 'Shoes']],
    ['mostWorn', ['Tee', 'Coat', 'Gift', 'Shoes']],
    ['leastWorn', ['Shoes', 'Gift', 'Coat', 'Tee']],
    ['newest', ['Gift', 'Tee', 'Shoes', 'Coat']],
    ['recentlyWorn', ['Coat', 'Tee', 'Gift', 'Shoes']],
    ['leastRecentlyWorn', ['Gift', 'Tee', 'Coat', 'Shoes']],
  ])('by %s gives %j', (order, names) => {
    expect(getNames(sortItems(ITEMS, order))).toEqual(names);
  });

  describe.each([0, 3])('items with %i wears each', wearCount => {
    test.each(SORT_ORDERS)('by %s breaks ties by name, A to Z', order => {
      const items = ['cape', 'Anorak', 'Boots'].map(name => createItemSummary({ name, wearCount }));

      expect(getNames(sortItems(items, order))).toEqual(['Anorak', 'Boots', 'cape']);
    });
  });

  test('compares exact costs, not the displayed ones', () => {
    const items = [
      createItemSummary({ name: 'Anorak', priceMinor: 1000, wearCount: 3 }),
      createItemSummary({ name: 'Boots', priceMinor: 333, wearCount: 1 }),
    ];

    expect(getNames(sortItems(items, 'lowestCost'))).toEqual(['Boots', 'Anorak']);
  });
});

test.each([
  [{}, ['Shoes', 'Tee', 'Coat', 'Gift']],
  [{ category: 'tops' }, ['Tee', 'Gift']],
  [{ isUnwornOnly: true }, ['Shoes']],
  [{ query: 'coat' }, ['Coat']],
  [{ query: 'corvin' }, ['Shoes']],
  [{ query: 'verane tee' }, ['Tee']],
  [{ query: 'null' }, []],
  [{ category: 'tops', isUnwornOnly: true }, []],
  [{ isArchivedOnly: true }, ['Old coat']],
])('the filter %j selects %j', (filter, names) => {
  const items = [...ITEMS, createItemSummary({ name: 'Old coat', archivedAt: TIMESTAMP })];

  expect(getNames(filterItems(items, { ...EMPTY_FILTER, ...filter }))).toEqual(names);
});
