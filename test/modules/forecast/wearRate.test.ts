import { addDays } from '../../../src/modules/dates/day';
import { getTypicalWearRate } from '../../../src/modules/forecast/wearRate';
import { toLocalNoon } from '../../support/localNoon';
import { createItemSummary, TODAY } from '../support/records';

const getPastDay = daysAgo => addDays(TODAY, -daysAgo);

function createTrackedItem(createdDaysAgo, wearCount, overrides = {}) {
  const createdAt = toLocalNoon(getPastDay(createdDaysAgo)).toISOString();
  return createItemSummary({ createdAt, wearCount, ...overrides });
}

/** The median of two equal items is their own rate. */
function getItemRate(item) {
  return getTypicalWearRate([item, item], TODAY);
}

test.each([
  [[100, 9, 20], 20],
  [[100, 9, 20, 30], 25],
  [[0, 0, 40, 60], 20],
  [[1, 1], 1],
  [[0, 1], null],
  [[0, 0, 50], null],
  [[50], null],
  [[], null],
])('items with %j wears in a year give a rate of %s', (wearCounts, rate) => {
  const items = wearCounts.map(wearCount => createTrackedItem(365, wearCount));

  expect(getTypicalWearRate(items, TODAY)).toBe(rate);
});

test('a span counts from 30 days', () => {
  expect(getItemRate(createTrackedItem(29, 6))).toBeNull();
  expect(getItemRate(createTrackedItem(30, 6))).toBe(73);
});

test('an item with a short span does not count toward the minimum of 2', () => {
  expect(
    getTypicalWearRate([createTrackedItem(365, 20), createTrackedItem(5, 3)], TODAY),
  ).toBeNull();
});

test('earlier wears with a purchase date count since that date', () => {
  expect(
    getItemRate(createTrackedItem(1, 100, { priorWearCount: 90, purchaseDate: getPastDay(730) })),
  ).toBe(50);
});

test('earlier wears without a purchase date are left out', () => {
  expect(getItemRate(createTrackedItem(365, 100, { priorWearCount: 90 }))).toBe(10);
});

test('a purchase date without earlier wears does not extend the span', () => {
  expect(getItemRate(createTrackedItem(365, 10, { purchaseDate: getPastDay(3650) }))).toBe(10);
});

test('a wear dated before the item was added extends the span', () => {
  expect(getItemRate(createTrackedItem(10, 10, { firstWornOn: getPastDay(730) }))).toBe(5);
});
