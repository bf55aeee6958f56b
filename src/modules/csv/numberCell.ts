import currencyList from '../money/currencyList.json';
import { toAsciiDigits } from '../text/text';

export type DecimalMark = '.' | ',';

type NumberCell = {
  /** Plain decimal text for the item form's parsers, or text that they reject. */
  text: string;
  /** True for `1,249` read as 1249 in a column that does not show its decimal mark. */
  isAmbiguous: boolean;
};

const CURRENCY_NAMES = new Set([
  ...currencyList.flatMap(({ code, symbol }) => [code.toLowerCase(), symbol.toLowerCase()]),
  ...['euro', 'euros', 'dollars', 'pounds', 'fr', 'sfr', '円', '元', '원'],
]);

/** A longer cell is not a number. The bound keeps pattern matching linear in the file's size. */
const MAX_CELL_LENGTH = 60;
const PLAIN_INTEGER = /^\d*$/;
const ZERO_WORDS = /^(free|gift|gifted|gift\/free|never)$/i;
const PLACEHOLDER = /^[-–—]$/;
const NUMBER_WITH_UNITS = /^([^\d.,]*(?:[a-z]\.)?\s*)([.,]?\d(?:[\d.,'’ ]*\d)?)(\D*)$/i;
const EXPONENT_NOTATION = /^\d+(\.\d+)?e[+-]?\d+$/i;
const CURRENCY_SIGN = /^[a-z]{0,3}\p{Sc}[a-z]{0,3}$/u;
const UNIT_PUNCTUATION = /[\s.\u200e\u200f]/g;
const WHOLE_AMOUNT_SUFFIX = /^[.,][-–]+/;
const COUNT_UNIT = /^(x|×|times?|wears?)$/;
/** Currency symbols that more often mean thousands, pence or cents: `2k`, `50p`, `99¢`. */
const SCALING_UNIT = /^[kp¢]$/;
const THREE_DIGIT_FRACTION = /^[1-9]\d{0,2}([.,])\d{3}$/;
const UNGROUPED_NUMBER = /^(\d*)(?:([.,])(\d+))?$/;
// Groups of two digits before the last are the Indian style: 1,00,000.
const GROUPED_NUMBER = /^([1-9]\d{0,2}([.,'’ ])(?:\d{2,3}\2)*\d{3})(?:(?!\2)([.,])(\d+))?$/;

/** `name` must be in lower case. */
export function isCurrencyName(name: string): boolean {
  return CURRENCY_NAMES.has(name) || CURRENCY_SIGN.test(name);
}

function isUnit(text: string): boolean {
  const unit = text.replace(UNIT_PUNCTUATION, '').toLowerCase();
  return unit === '' || COUNT_UNIT.test(unit) || (isCurrencyName(unit) && !SCALING_UNIT.test(unit));
}

/** Returns the digits and separators of `cell`, or null if anything but a unit surrounds them. */
function extractNumber(cell: string): string | null {
  const text = toAsciiDigits(cell).replace('．', '.');
  if (EXPONENT_NOTATION.test(text)) {
    return String(Number(text));
  }
  const [, prefix = '', number, suffix = ''] = NUMBER_WITH_UNITS.exec(text) ?? [];
  return number && isUnit(prefix) && isUnit(suffix.replace(WHOLE_AMOUNT_SUFFIX, ''))
    ? number
    : null;
}

function splitNumber(number: string) {
  const grouped = GROUPED_NUMBER.exec(number);
  if (grouped) {
    const [, units = '', , mark, decimals = ''] = grouped;
    return { units: units.replace(/\D/g, ''), mark, decimals };
  }
  const ungrouped = UNGROUPED_NUMBER.exec(number);
  return ungrouped && { units: ungrouped[1], mark: ungrouped[2], decimals: ungrouped[3] ?? '' };
}

/** Returns the decimal mark of the first of `cells` that shows one beyond doubt. */
export function detectDecimalMark(cells: readonly string[]): DecimalMark | null {
  for (const cell of cells) {
    const number =
      cell.length > MAX_CELL_LENGTH || PLAIN_INTEGER.test(cell) ? null : extractNumber(cell);
    const mark = number && splitNumber(number)?.mark;
    if (mark === '.' || mark === ',') {
      return mark;
    }
  }
  return null;
}

/** Removes units, group separators and trailing decimal zeros from a price or a count. */
export function readNumberCell(cell: string, decimalMark: DecimalMark | null): NumberCell {
  if (cell.length > MAX_CELL_LENGTH) {
    return { text: 'NaN', isAmbiguous: false };
  }
  if (PLAIN_INTEGER.test(cell)) {
    return { text: cell, isAmbiguous: false };
  }
  if (ZERO_WORDS.test(cell) || PLACEHOLDER.test(cell)) {
    return { text: ZERO_WORDS.test(cell) ? '0' : '', isAmbiguous: false };
  }
  const number = extractNumber(cell);
  const parts = number && splitNumber(number);
  if (!parts) {
    return { text: cell, isAmbiguous: false };
  }
  const ambiguousMark = THREE_DIGIT_FRACTION.exec(number)?.[1];
  if (ambiguousMark === decimalMark) {
    // All three decimals stay, so that the form's parsers reject the value.
    return { text: number, isAmbiguous: false };
  }
  const decimals = parts.decimals.replace(/0+$/, '');
  return {
    text: `${parts.units || '0'}${decimals && '.'}${decimals}`,
    isAmbiguous: ambiguousMark !== undefined && decimalMark === null,
  };
}
