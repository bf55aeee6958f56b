import { addDays } from '../../../src/modules/dates/day';
import { buildCostHistory } from '../../../src/modules/items/costHistory';
import { TODAY } from '../support/records';

const COAT = { priceMinor: 12_000, priorWearCount: 0 };

function createDailyCount(daysAgo, wearCount = 1) {
  return { wornOn: addDays(TODAY, -daysAgo), wearCount };
}

test('points fall with each day of wear, and are placed by date', () => {
  const dailyCounts = [createDailyCount(10), createDailyCount(9, 2), createDailyCount(5)];

  expect(buildCostHistory(COAT, dailyCounts, TODAY)).toEqual([
    { day: '2026-03-05', timeFraction: 0, costMinor: 12_000 },
    { day: '2026-03-06', timeFraction: 0.1, costMinor: 4000 },
    { day: '2026-03-10', timeFraction: 0.5, costMinor: 3000 },
    { day: TODAY, timeFraction: 1, costMinor: 3000 },
  ]);
});

test('earlier wears lower the first point', () => {
  const [firstPoint] = buildCostHistory(
    { ...COAT, priorWearCount: 9 },
    [createDailyCount(2), createDailyCount(1)],
    TODAY,
  );

  expect(firstPoint.costMinor).toBe(1200);
});

test.each([
  ['today', 0, TODAY],
  ['tomorrow, after travel', -1, '2026-03-16'],
])('a wear dated %s is the last point', (_name, daysAgo, day) => {
  expect(
    buildCostHistory(COAT, [createDailyCount(4), createDailyCount(daysAgo)], TODAY),
  ).toMatchObject([{ timeFraction: 0 }, { day, timeFraction: 1, costMinor: 6000 }]);
});

test.each([[[]], [[createDailyCount(3, 5)]]])(
  'the daily counts %j are too few for a chart',
  dailyCounts => {
    expect(buildCostHistory(COAT, dailyCounts, TODAY)).toEqual([]);
  },
);

test('thousands of days are thinned, and keep the first and the current cost', () => {
  const dailyCounts = Array.from({ length: 3000 }, (_, index) => createDailyCount(3000 - index));

  const points = buildCostHistory(COAT, dailyCounts, TODAY);

  expect(points.length).toBeLessThan(100);
  expect([points.at(0).costMinor, points.at(-1).costMinor]).toEqual([12_000, 4]);
});
