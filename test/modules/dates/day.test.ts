import {
  addDays,
  addMonths,
  countDaysBetween,
  getLastDay,
  toDay,
} from '../../../src/modules/dates/day';
import { toLocalNoon } from '../../support/localNoon';
import { resetTimeZone, setTimeZone, TIME_ZONES } from '../support/timeZone';

/** Every day of 2024, which has 29 February and both daylight saving changes. */
const LEAP_YEAR_DAYS = Array.from({ length: 366 }, (_, index) =>
  new Date(Date.UTC(2024, 0, index + 1)).toISOString().slice(0, 10),
);

afterEach(resetTimeZone);

test.each([
  ['Pacific/Pago_Pago', 660],
  ['UTC', 0],
  ['Asia/Kathmandu', -345],
  ['Pacific/Kiritimati', -840],
])('setTimeZone(%s) gives Date an offset of %i minutes', (timeZone, offsetMinutes) => {
  setTimeZone(timeZone);

  expect(new Date('2026-01-15T00:00:00Z').getTimezoneOffset()).toBe(offsetMinutes);
});

test.each([
  ['Pacific/Pago_Pago', '2026-01-01T11:00:00Z', '2025-12-31', '2026-01-01'],
  ['Europe/London', '2026-06-30T23:00:00Z', '2026-06-30', '2026-07-01'],
  ['Asia/Kathmandu', '2024-02-28T18:15:00Z', '2024-02-28', '2024-02-29'],
  ['Pacific/Kiritimati', '2025-12-31T10:00:00Z', '2025-12-31', '2026-01-01'],
  // Daylight saving starts here at midnight, so the day begins at 01:00.
  ['America/Santiago', '2024-09-08T04:00:00Z', '2024-09-07', '2024-09-08'],
])('in %s the day changes at %s', (timeZone, midnight, previousDay, nextDay) => {
  setTimeZone(timeZone);

  expect(toDay(new Date(Date.parse(midnight) - 1))).toBe(previousDay);
  expect(toDay(midnight)).toBe(nextDay);
});

describe.each(TIME_ZONES)('in %s', timeZone => {
  beforeEach(() => setTimeZone(timeZone));

  test('adding a day gives the next day throughout a leap year', () => {
    expect(LEAP_YEAR_DAYS.slice(0, -1).map(day => addDays(day, 1))).toEqual(
      LEAP_YEAR_DAYS.slice(1),
    );
  });

  test('subtracting a day gives the previous day throughout a leap year', () => {
    expect(LEAP_YEAR_DAYS.slice(1).map(day => addDays(day, -1))).toEqual(
      LEAP_YEAR_DAYS.slice(0, -1),
    );
  });

  test('the days between two dates are a whole number', () => {
    expect(LEAP_YEAR_DAYS.map(day => countDaysBetween('2024-01-01', day))).toEqual([
      ...LEAP_YEAR_DAYS.keys(),
    ]);
  });

  test('a day is unchanged by conversion to a Date and back', () => {
    expect(LEAP_YEAR_DAYS.map(day => toDay(toLocalNoon(day)))).toEqual(LEAP_YEAR_DAYS);
  });

  test('February ends on the 29th only in a leap year', () => {
    expect(['2000-02', '2024-02', '2026-02', '2100-02'].map(getLastDay)).toEqual([
      '2000-02-29',
      '2024-02-29',
      '2026-02-28',
      '2100-02-28',
    ]);
  });

  test('adding months crosses a year in both directions', () => {
    expect([addMonths('2025-12', 1), addMonths('2026-03', -5)]).toEqual(['2026-01', '2025-10']);
  });
});
