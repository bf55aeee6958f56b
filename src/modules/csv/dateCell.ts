import type { Day } from '../dates/day';
import type { DeviceLocale } from '../locale/deviceLocale';
import { foldText, toAsciiDigits } from '../text/text';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export type DateCell =
  | { kind: 'empty' | 'incomplete' | 'invalid' }
  /** `provenOrder` is set when only one order gives a date, as in `2/15/24`. */
  | { kind: 'exact'; day: Day; provenOrder?: DateOrder }
  | { kind: 'ambiguous'; days: Record<DateOrder, Day> };

const MONTH_FIRST_COUNTRIES = 'AS CA CN FM GU HU JP KR LT MH MN MP PH PR TW UM US VI'.split(' ');
const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

const EMPTY_CELL = /^[-–—]?$/;
const TIME_OF_DAY = /[t ]\d{1,2}:\d{2}.*$/;
const FILLER_WORD = /^(st|nd|rd|th|of|(mon|tues?|wed(nes)?|thu(rs?)?|fri|sat(ur)?|sun)(day)?)$/;
const COMPACT_DATE = /^(\d{4})(\d{2})(\d{2})$/;
const SERIAL_DATE = /^([2-5]\d{4})(?:[.,]\d+)?$/;
const MIN_YEAR = 1900;
/** As in POSIX, two-digit years from here on are in the 1900s. */
const CENTURY_PIVOT = 69;

export function getDeviceDateOrder({ countryCode }: Pick<DeviceLocale, 'countryCode'>): DateOrder {
  return MONTH_FIRST_COUNTRIES.includes(countryCode) ? 'monthFirst' : 'dayFirst';
}

function formatUtcDay(date: Date): Day {
  return date.toISOString().slice(0, 10);
}

function expandYear(yearText: string): number {
  const year = Number(yearText);
  return yearText.length === 2 ? year + (year < CENTURY_PIVOT ? 2000 : 1900) : year;
}

/** Returns null if the date does not exist. */
function createDay(yearText: string, monthText: string, dayText: string): Day | null {
  const year = expandYear(yearText);
  const monthIndex = Number(monthText) - 1;
  const date = new Date(Date.UTC(year, monthIndex, Number(dayText)));
  const exists = date.getUTCFullYear() === year && date.getUTCMonth() === monthIndex;
  return exists && year >= MIN_YEAR && yearText.length <= 4 ? formatUtcDay(date) : null;
}

function createCell(day: Day | null, provenOrder?: DateOrder): DateCell {
  return day === null ? { kind: 'invalid' } : { kind: 'exact', day, provenOrder };
}

function readNumericDate([first = '', second = '', third = '']: string[]): DateCell {
  if (first.length === 4) {
    return createCell(createDay(first, second, third));
  }
  const dayFirst = createDay(third, second, first);
  const monthFirst = createDay(third, first, second);
  if (dayFirst === null || monthFirst === null) {
    return createCell(dayFirst ?? monthFirst, dayFirst ? 'dayFirst' : 'monthFirst');
  }
  return dayFirst === monthFirst
    ? createCell(dayFirst)
    : { kind: 'ambiguous', days: { dayFirst, monthFirst } };
}

function readNamedMonthDate(monthWord: string, numbers: string[]): DateCell {
  const month = MONTH_NAMES.findIndex(name => name.startsWith(monthWord)) + 1;
  if (month === 0 || monthWord.length < 3 || numbers.length > 2) {
    return { kind: 'invalid' };
  }
  const [first, second] = numbers;
  if (first === undefined || second === undefined) {
    return { kind: 'incomplete' };
  }
  const [yearText, dayText] = first.length === 4 ? [first, second] : [second, first];
  return createCell(createDay(yearText, String(month), dayText));
}

/** Reads a date without dayjs or `Intl`, which are too slow on Hermes to call for each row. */
export function readDateCell(cell: string): DateCell {
  if (EMPTY_CELL.test(cell)) {
    return { kind: 'empty' };
  }
  const text = foldText(toAsciiDigits(cell))
    .replace(TIME_OF_DAY, '')
    .replace(COMPACT_DATE, '$1-$2-$3');
  const serialNumber = SERIAL_DATE.exec(text)?.[1];
  if (serialNumber) {
    // Spreadsheets count days from 30 December 1899.
    return createCell(formatUtcDay(new Date(Date.UTC(1899, 11, 30 + Number(serialNumber)))));
  }
  const numbers = text.match(/\d+/g) ?? [];
  const [word, ...otherWords] = text.match(/[a-z]+/g)?.filter(it => !FILLER_WORD.test(it)) ?? [];
  if (word !== undefined) {
    return otherWords.length === 0 ? readNamedMonthDate(word, numbers) : { kind: 'invalid' };
  }
  if (numbers.length === 3) {
    return readNumericDate(numbers);
  }
  const hasYear = numbers.some(number => number.length === 4);
  return { kind: hasYear && numbers.length < 3 ? 'incomplete' : 'invalid' };
}

/** Returns the order that `cells` prove, or null if they prove neither or both. */
export function detectDateOrder(cells: readonly DateCell[]): DateOrder | null {
  const [order, conflictingOrder] = DATE_ORDERS.filter(candidate =>
    cells.some(cell => cell.kind === 'exact' && cell.provenOrder === candidate),
  );
  return order && !conflictingOrder ? order : null;
}
