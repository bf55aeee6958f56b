import { createSearchMatcher } from '../text/text';
// ISO 4217 codes with their English names and narrow symbols, from Unicode CLDR.
import currencyList from './currencyList.json';

type Currency = { code: string; symbol: string; name: string };

const COMMON_CURRENCY_CODES = ['GBP', 'EUR', 'USD'];

/** A device can report a `code` outside the list, which then serves as its own name and symbol. */
export function getCurrency(code: string): Currency {
  return (
    currencyList.find(currency => currency.code === code) ?? { code, symbol: code, name: code }
  );
}

/** Returns the currencies of `preferredCodes`, followed by the common ones. */
export function listSuggestedCurrencies(preferredCodes: string[]): Currency[] {
  return [...new Set([...preferredCodes, ...COMMON_CURRENCY_CODES])].map(getCurrency);
}

export function searchCurrencies(query: string, preferredCodes: string[]): Currency[] {
  const matchesQuery = createSearchMatcher(query);
  const currencies = new Set([...listSuggestedCurrencies(preferredCodes), ...currencyList]);
  return [...currencies].filter(({ code, symbol, name }) =>
    matchesQuery(`${code} ${symbol} ${name}`),
  );
}

/** Returns the code and, if it differs, the symbol: `GBP £`, `CHF`. */
export function formatCurrencyLabel({ code, symbol }: Currency): string {
  return symbol === code ? code : `${code} ${symbol}`;
}
