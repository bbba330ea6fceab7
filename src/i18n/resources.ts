import enCommon from './locales/en/common.json';
import enErrors from './locales/en/errors.json';
import enNavigation from './locales/en/navigation.json';
import filCommon from './locales/fil/common.json';
import filErrors from './locales/fil/errors.json';
import filNavigation from './locales/fil/navigation.json';

/** One namespace a feature, in alphabetical order. */
export const resources = {
  en: {
    common: enCommon,
    errors: enErrors,
    navigation: enNavigation,
  },
  fil: {
    common: filCommon,
    errors: filErrors,
    navigation: filNavigation,
  },
};

export type Language = keyof typeof resources;
