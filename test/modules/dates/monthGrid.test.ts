import { buildMonthGrid } from '../../../src/modules/dates/monthGrid';
import { resetTimeZone, setTimeZone, TIME_ZONES } from '../support/timeZone';

afterEach(resetTimeZone);

test.each([
  ['2026-02', 0, 4, '2026-02-01', '2026-02-28'],
  ['2026-02', 1, 5, '2026-01-26', '2026-03-01'],
  ['2026-03', 1, 6, '2026-02-23', '2026-04-05'],
  ['2024-02', 6, 5, '2024-01-27', '2024-03-01'],
  ['2027-01', 0, 6, '2026-12-27', '2027-02-06'],
])(
  '%s from weekday %i has %i weeks, %s to %s',
  (month, firstWeekday, weekCount, firstDay, lastDay) => {
    const weeks = buildMonthGrid(month, firstWeekday);

    expect(weeks.map(week => week.length)).toEqual(Array(weekCount).fill(7));
    expect([weeks.flat().at(0), weeks.flat().at(-1)]).toEqual([firstDay, lastDay]);
  },
);

test.each(TIME_ZONES)('months with a daylight saving change have the same grid in %s', timeZone => {
  const buildGrids = () =>
    ['2024-03', '2024-04', '2024-09', '2024-10', '2024-11'].map(month => buildMonthGrid(month, 1));
  setTimeZone('UTC');
  const expectedGrids = buildGrids();

  setTimeZone(timeZone);

  expect(buildGrids()).toEqual(expectedGrids);
});
