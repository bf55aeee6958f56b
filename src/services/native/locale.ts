import { getCountry, getCurrencies, getLocales } from 'react-native-localize';
import type { DeviceLocale } from '../../modules/locale/deviceLocale';

export function getDeviceLocale(): DeviceLocale {
  const languageTag = getLocales()[0]?.languageTag ?? 'en-US';
  return {
    // react-native-localize reports region 419 (Latin America) as UN, for which Intl has no data.
    languageTag: languageTag.replace(/-UN$/, '-419'),
    countryCode: getCountry(),
    currencyCode: getCurrencies()[0] ?? 'USD',
  };
}
