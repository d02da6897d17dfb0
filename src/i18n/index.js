// Hermes has no Intl.PluralRules, which i18next needs to select a plural form.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as en from './locales/en';
import * as zh from './locales/zh';

export const LANGUAGES = ['en', 'zh'];
const FALLBACK_LANGUAGE = 'en';

/** Maps `preference` ('en', 'zh' or 'system') to a supported language. */
export function resolveLanguage(preference) {
  const candidates = [
    preference,
    ...getLocales().map(locale => locale.languageCode),
  ];
  return candidates.find(code => LANGUAGES.includes(code)) ?? FALLBACK_LANGUAGE;
}

const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { en: { ...en }, zh: { ...zh } },
  lng: resolveLanguage('system'),
  fallbackLng: FALLBACK_LANGUAGE,
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would corrupt them.
  interpolation: { escapeValue: false },
});

/** Picks the text for `language` from a server label `{ en, zh }`. */
export function getLabel(label, language = i18n.language) {
  return label?.[language] ?? label?.[FALLBACK_LANGUAGE] ?? '';
}

function getStatusKey(status) {
  if (status === null) {
    return 'network';
  }
  return status >= 500 ? 'server' : `http_${status}`;
}

/**
 * Returns the user's text for an API error `{ status, code }`: `errors.<code>`
 * in `namespace`, then in `common`, then the text for the HTTP status.
 */
export function getErrorMessage(error, namespace = 'common') {
  return i18n.t([
    `${namespace}:errors.${error?.code}`,
    `common:errors.${error?.code}`,
    `common:errors.${getStatusKey(error?.status)}`,
    'common:errors.unknown',
  ]);
}

export default i18n;
