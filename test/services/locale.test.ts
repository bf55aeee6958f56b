import { nativeLocalize } from './support/nativeModules';
import { getDeviceLocale } from '../../src/services/native/locale';

function setSystemLocale(languageTags, countryCode, currencyCodes) {
  nativeLocalize.getLocales.mockReturnValue(languageTags.map(languageTag => ({ languageTag })));
  nativeLocalize.getCountry.mockReturnValue(countryCode);
  nativeLocalize.getCurrencies.mockReturnValue(currencyCodes);
}

test('returns the first language, the region and the first currency', () => {
  setSystemLocale(['en-GB', 'de-DE'], 'CH', ['CHF', 'GBP']);
  expect(getDeviceLocale()).toEqual({
    languageTag: 'en-GB',
    countryCode: 'CH',
    currencyCode: 'CHF',
  });
});

test('restores the region code of Latin American Spanish', () => {
  setSystemLocale(['es-UN'], 'MX', ['MXN']);
  expect(getDeviceLocale().languageTag).toBe('es-419');
});
