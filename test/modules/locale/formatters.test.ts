import { createFormatters } from '../../../src/modules/locale/formatters';
import { resetTimeZone, setTimeZone, TIME_ZONES } from '../support/timeZone';

afterEach(resetTimeZone);

// Group separators, spaces and direction marks vary between ICU versions.
test.each([
  ['en-US', 'USD', /^\$1,234\.50$/, '1234.50'],
  ['de-DE', 'EUR', /^1\.234,50\s€$/, '1234,50'],
  ['fr-FR', 'EUR', /^1\s234,50\s€$/, '1234,50'],
  ['de-CH', 'CHF', /^CHF\s1['’]234\.50$/, '1234.50'],
  ['ja-JP', 'JPY', /^￥1,234\.50$/, '1234.50'],
  ['ar-EG', 'EGP', /١٬٢٣٤٫٥٠/, '١٢٣٤٫٥٠'],
])(
  '%s groups an amount in %s for display, but not for editing',
  (languageTag, currencyCode, moneyPattern, inputText) => {
    const { formatMoney, formatPriceInput } = createFormatters(languageTag, currencyCode);

    expect(formatMoney(123_450)).toMatch(moneyPattern);
    expect(formatPriceInput(123_450)).toBe(inputText);
  },
);

test.each(['JPY', 'GBP', 'KWD', 'ZZZ'])('an amount in %s has 2 decimals', currencyCode => {
  expect(createFormatters('en-GB', currencyCode).formatMoney(0)).toMatch(/0\.00$/);
});

test.each(TIME_ZONES)('a day and a month are shown unshifted in %s', timeZone => {
  setTimeZone(timeZone);
  const { formatDate, formatLongMonth } = createFormatters('en-GB', 'GBP');

  expect(formatDate('2024-02-29')).toBe('29 Feb 2024');
  expect(formatLongMonth('2026-01')).toBe('January 2026');
});

test('a day is shown unshifted after the time zone changes', () => {
  setTimeZone('Pacific/Kiritimati');
  const { formatDate } = createFormatters('en-GB', 'GBP');
  const expectedText = formatDate('2026-03-15');

  setTimeZone('Pacific/Pago_Pago');

  expect(formatDate('2026-03-15')).toBe(expectedText);
});

test('months are Gregorian where the locale has another calendar', () => {
  expect(createFormatters('th-TH', 'THB').formatLongMonth('2026-03')).toContain('2026');
});
