export type DeviceLocale = {
  /** BCP 47 tag that `Intl` accepts, such as `en-GB`. */
  languageTag: string;
  /** ISO 3166 region of the device, such as `GB`. */
  countryCode: string;
  /** ISO 4217 code. It may be absent from the bundled currency list. */
  currencyCode: string;
};

// Week data from Unicode CLDR. Hermes has no `Intl.Locale` to query.
const SUNDAY_FIRST_COUNTRIES =
  'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN IS JM JP KE KH KR LA MH MM MO MT MX ' +
  'MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW';
const SATURDAY_FIRST_COUNTRIES = 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY';
const FRIDAY_FIRST_COUNTRIES = 'MV';

/** Returns 0 for Sunday through 6 for Saturday. */
export function getFirstWeekday({ countryCode }: DeviceLocale): number {
  const isListedIn = (countries: string) => countries.split(' ').includes(countryCode);
  if (isListedIn(SUNDAY_FIRST_COUNTRIES)) {
    return 0;
  }
  if (isListedIn(SATURDAY_FIRST_COUNTRIES)) {
    return 6;
  }
  return isListedIn(FRIDAY_FIRST_COUNTRIES) ? 5 : 1;
}
