import { getFirstWeekday } from '../../../src/modules/locale/deviceLocale';

test.each([
  ['US', 0],
  ['JP', 0],
  ['MZ', 0],
  ['GB', 1],
  ['DE', 1],
  ['MV', 5],
  ['EG', 6],
  ['', 1],
])('the week in country %j starts on weekday %i', (countryCode, weekday) => {
  expect(getFirstWeekday({ languageTag: 'en', countryCode, currencyCode: 'USD' })).toBe(weekday);
});
