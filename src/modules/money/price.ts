import { toAsciiDigits } from '../text/text';

/** Amounts are integer hundredths in every currency. */
export const MINOR_UNITS_PER_UNIT = 100;
export const MAX_PRICE_MINOR = 10_000_000;

export type PriceError = 'required' | 'invalid' | 'negative' | 'tooManyDecimals' | 'tooLarge';
type ParsedPrice = { priceMinor: number; error: null } | { priceMinor: null; error: PriceError };

const SURROUNDING_SYMBOLS = /^[\s\p{Sc}\u200e\u200f]+|[\s\p{Sc}\u200e\u200f]+$/gu;
const DECIMAL_NUMBER = /^(\d*)(?:[.,٫](\d*))?$/;

function createError(error: PriceError): ParsedPrice {
  return { priceMinor: null, error };
}

/**
 * Parses a typed price. A comma or a point is the decimal mark, and never a group separator.
 * `currencySymbol` and any Unicode currency sign are ignored around the number, but not inside it.
 */
export function parsePrice(text: string, currencySymbol = ''): ParsedPrice {
  const amountText = toAsciiDigits(text.replace(currencySymbol, ' ')).replace(
    SURROUNDING_SYMBOLS,
    '',
  );
  if (amountText === '') {
    return createError('required');
  }
  if (/^[-−]/.test(amountText)) {
    return createError('negative');
  }
  const [, units = '', decimals = ''] = DECIMAL_NUMBER.exec(amountText) ?? [];
  if (units === '' && decimals === '') {
    return createError('invalid');
  }
  if (decimals.length > 2) {
    return createError('tooManyDecimals');
  }
  const priceMinor = Number(units + decimals.padEnd(2, '0'));
  return priceMinor > MAX_PRICE_MINOR ? createError('tooLarge') : { priceMinor, error: null };
}
