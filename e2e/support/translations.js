import { createInstance } from 'i18next';

import * as en from '../../src/i18n/locales/en';
import * as zh from '../../src/i18n/locales/zh';

const i18n = createInstance();

i18n.init({
  resources: { en: { ...en }, zh: { ...zh } },
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});

export function getLanguage(locale) {
  return new Intl.Locale(locale).language;
}

/** Returns i18next's `t` for the app's texts in `locale`. */
export function getTranslator(locale) {
  return i18n.getFixedT(getLanguage(locale));
}
