import {
  formatCurrencyLabel,
  getCurrency,
  listSuggestedCurrencies,
  searchCurrencies,
} from '../../../src/modules/money/currencies';
import currencyList from '../../../src/modules/money/currencyList.json';

const getCodes = currencies => currencies.map(currency => currency.code);

test('every listed code has the form that the settings table accepts', () => {
  expect(getCodes(currencyList).filter(code => !/^[A-Z]{3}$/.test(code))).toEqual([]);
});

test('an unlisted code is its own name and symbol', () => {
  expect(getCurrency('ZZZ')).toEqual({ code: 'ZZZ', name: 'ZZZ', symbol: 'ZZZ' });
});

test('suggestions start with the preferred currencies, and repeat none', () => {
  expect(getCodes(listSuggestedCurrencies(['JPY', 'EUR']))).toEqual(['JPY', 'EUR', 'GBP', 'USD']);
});

test('an empty search lists each currency once, the preferred one first', () => {
  const codes = getCodes(searchCurrencies('', ['JPY']));

  expect(codes[0]).toBe('JPY');
  expect(codes.sort()).toEqual(getCodes(currencyList).sort());
});

test.each(['inr', '₹', 'indian rup'])('a search for %s finds the Indian rupee', query => {
  expect(getCodes(searchCurrencies(query, []))).toEqual(['INR']);
});

test.each([
  ['GBP', 'GBP £'],
  ['CHF', 'CHF'],
])('the label of %s is %s', (code, label) => {
  expect(formatCurrencyLabel(getCurrency(code))).toBe(label);
});
