import enCommon from './locales/en/common.json';
import enNavigation from './locales/en/navigation.json';
import filCommon from './locales/fil/common.json';
import filNavigation from './locales/fil/navigation.json';

/** One namespace a feature, in alphabetical order. */
export const resources = {
  en: {
    common: enCommon,
    navigation: enNavigation,
  },
  fil: {
    common: filCommon,
    navigation: filNavigation,
  },
};

export type Language = keyof typeof resources;
