import { getFirstDay, toUtcMidnight } from '../dates/day';
import type { Day, Month } from '../dates/day';
import { getCurrency } from '../money/currencies';
import { MINOR_UNITS_PER_UNIT } from '../money/price';

export type Formatters = ReturnType<typeof createFormatters>;

const TWO_DECIMALS = { minimumFractionDigits: 2, maximumFractionDigits: 2 };

/** Each `Intl` formatter is slow to construct on Hermes, so it is built once, on first use. */
export function createNumberFormatter(languageTag: string, options?: Intl.NumberFormatOptions) {
  let numberFormat: Intl.NumberFormat | undefined;
  return (value: number) => {
    numberFormat ??= new Intl.NumberFormat(languageTag, options);
    return numberFormat.format(value);
  };
}

function createAmountFormatter(languageTag: string, options: Intl.NumberFormatOptions) {
  const formatNumber = createNumberFormatter(languageTag, { ...options, ...TWO_DECIMALS });
  return (amountMinor: number) => formatNumber(amountMinor / MINOR_UNITS_PER_UNIT);
}

/** Days are formatted in UTC, because iOS fixes a formatter's time zone at construction. */
function createDayFormatter(languageTag: string, options: Intl.DateTimeFormatOptions) {
  const utcOptions = { ...options, calendar: 'gregory', timeZone: 'UTC' };
  let dateFormat: Intl.DateTimeFormat | undefined;
  return (day: Day) => {
    dateFormat ??= new Intl.DateTimeFormat(languageTag, utcOptions);
    return dateFormat.format(toUtcMidnight(day));
  };
}

function createMonthFormatter(languageTag: string, options: Intl.DateTimeFormatOptions) {
  const formatDay = createDayFormatter(languageTag, options);
  return (month: Month) => formatDay(getFirstDay(month));
}

export function createFormatters(languageTag: string, currencyCode: string) {
  const currencySymbol = getCurrency(currencyCode).symbol;
  const formatCurrency = createAmountFormatter(languageTag, {
    style: 'currency',
    currency: currencyCode,
  });
  const dayAndMonth = { day: 'numeric', month: 'short' } as const;
  return {
    currencySymbol,
    /** `Intl` writes the code of a currency that is foreign to the locale; the symbol replaces it. */
    formatMoney: (amountMinor: number) =>
      formatCurrency(amountMinor).replace(currencyCode, () => currencySymbol),
    /** Formats an amount as the text of a price field, which `parsePrice` reads back. */
    formatPriceInput: createAmountFormatter(languageTag, { useGrouping: false }),
    formatCount: createNumberFormatter(languageTag),
    formatDate: createDayFormatter(languageTag, { ...dayAndMonth, year: 'numeric' }),
    formatWeekdayDate: createDayFormatter(languageTag, { ...dayAndMonth, weekday: 'short' }),
    formatWeekdayInitial: createDayFormatter(languageTag, { weekday: 'narrow' }),
    formatMonthName: createMonthFormatter(languageTag, { month: 'short' }),
    formatShortMonth: createMonthFormatter(languageTag, { month: 'short', year: 'numeric' }),
    formatLongMonth: createMonthFormatter(languageTag, { month: 'long', year: 'numeric' }),
  };
}
