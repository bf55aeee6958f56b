import { countDaysOwned, estimatePriorWears } from '../../../src/modules/items/ownership';
import { TIMESTAMP, TODAY } from '../support/records';
import { resetTimeZone, setTimeZone } from '../support/timeZone';

afterEach(resetTimeZone);

test.each([
  [TODAY, 0],
  ['2024-02-28', 746],
  ['2026-03-16', 0],
])('an item bought on %s has been owned for %i days', (purchaseDate, dayCount) => {
  expect(countDaysOwned({ purchaseDate, createdAt: TIMESTAMP }, TODAY)).toBe(dayCount);
});

test.each([
  ['Pacific/Pago_Pago', 6],
  ['UTC', 5],
  ['Pacific/Kiritimati', 4],
])(
  'without a purchase date, days owned count from the local day of creation in %s',
  (timeZone, dayCount) => {
    setTimeZone(timeZone);

    expect(
      countDaysOwned({ purchaseDate: null, createdAt: '2026-03-10T10:30:00.000Z' }, TODAY),
    ).toBe(dayCount);
  },
);

test.each([
  ['weekly', '2024-03-15', 104],
  ['monthly', '2025-09-15', 6],
  ['weekly', TODAY, 0],
  ['weekly', '2026-06-01', 0],
  ['twiceWeekly', '1900-01-01', 9999],
])('%s wear since %s is estimated as %i earlier wears', (frequency, purchaseDate, wearCount) => {
  expect(estimatePriorWears(frequency, purchaseDate, TODAY)).toBe(wearCount);
});
