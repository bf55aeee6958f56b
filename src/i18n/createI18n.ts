import { createInstance } from 'i18next';
import type { i18n } from 'i18next';
import { createNumberFormatter } from '../modules/locale/formatters';
import { en } from './en';

/** The copy is English; `{{count, number}}` follows `languageTag`, as amounts and dates do. */
export function createI18n(languageTag: string): i18n {
  const instance = createInstance();
  instance.init({
    lng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  instance.services.formatter?.add('number', createNumberFormatter(languageTag));
  return instance;
}
