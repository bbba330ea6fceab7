// Hermes has no Intl.PluralRules, which i18next needs for plural keys.
import 'intl-pluralrules';

import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';

import {resources, type Language} from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: (typeof resources)['en'];
  }
}

/** Filipino on a phone set to Filipino or Tagalog; English otherwise. */
export function selectLanguage(locale: string): Language {
  return /^(fil|tl)([-_]|$)/.test(locale) ? 'fil' : 'en';
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources,
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // Text components never interpret markup. Users' text is never expanded.
  interpolation: {escapeValue: false, skipOnVariables: true},
});
