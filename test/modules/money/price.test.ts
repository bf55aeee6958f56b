import fc from 'fast-check';
import { createFormatters } from '../../../src/modules/locale/formatters';
import { getCurrency } from '../../../src/modules/money/currencies';
import currencyList from '../../../src/modules/money/currencyList.json';
import { MAX_PRICE_MINOR, parsePrice } from '../../../src/modules/money/price';

test.each([
  ['0', 0],
  ['120', 12_000],
  ['2.55', 255],
  ['2,55', 255],
  ['19.99', 1999],
  ['1.1', 110],
  ['.5', 50],
  ['5.', 500],
  ['007', 700],
  [' 12.50\u00a0', 1250],
  ['£12.50', 1250],
  ['12,50 €', 1250],
  ['١٢٫٥٠', 1250],
  ['۱۲٫۵', 1250],
  ['１２.５', 1250],
  ['100000.00', MAX_PRICE_MINOR],
])('%j is %i hundredths', (text, priceMinor) => {
  expect(parsePrice(text)).toEqual({ priceMinor, error: null });
});

test.each([
  ['', 'required'],
  ['  £ ', 'required'],
  ['-5', 'negative'],
  ['−5', 'negative'],
  ['£-5', 'negative'],
  ['1,234', 'tooManyDecimals'],
  ['1.234', 'tooManyDecimals'],
  ['100000.01', 'tooLarge'],
  ['9'.repeat(30), 'tooLarge'],
  ['.', 'invalid'],
  ['free', 'invalid'],
  ['1e3', 'invalid'],
  ['0x10', 'invalid'],
  ['1 200', 'invalid'],
  ['1,200.50', 'invalid'],
])('%j is refused as %s', (text, error) => {
  expect(parsePrice(text)).toEqual({ priceMinor: null, error });
});

test('the symbol of every currency is ignored before and after the amount', () => {
  const misreadCurrencies = currencyList.filter(({ symbol }) =>
    [` ${symbol}12.50`, `${symbol} 12.50`, `12.50 ${symbol} `].some(
      text => parsePrice(text, symbol).priceMinor !== 1250,
    ),
  );

  expect(misreadCurrencies).toEqual([]);
});

test.each([
  ['12€50', '€'],
  ['12kr50', 'kr'],
])('%s is refused, and not read as 1250.00', (text, currencySymbol) => {
  expect(parsePrice(text, currencySymbol)).toEqual({ priceMinor: null, error: 'invalid' });
});

test.each([
  ['en-US', 'USD'],
  ['de-DE', 'EUR'],
  ['fr-FR', 'EUR'],
  ['de-CH', 'CHF'],
  ['ja-JP', 'JPY'],
  ['ar-EG', 'EGP'],
])('in %s, a price that is formatted for editing parses unchanged', (languageTag, currencyCode) => {
  const { formatPriceInput } = createFormatters(languageTag, currencyCode);
  const { symbol } = getCurrency(currencyCode);
  const boundaries = [0, 1, 99, 100, 99_999, 100_000, MAX_PRICE_MINOR - 1, MAX_PRICE_MINOR];

  fc.assert(
    fc.property(fc.nat(MAX_PRICE_MINOR), priceMinor => {
      expect(parsePrice(formatPriceInput(priceMinor), symbol).priceMinor).toBe(priceMinor);
    }),
    { seed: 1, numRuns: 1000, examples: boundaries.map(priceMinor => [priceMinor]) },
  );
});
