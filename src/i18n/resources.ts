import enCommon from './locales/en/common.json';
import enErrors from './locales/en/errors.json';
import enNavigation from './locales/en/navigation.json';
import enPosting from './locales/en/posting.json';
import enProfile from './locales/en/profile.json';
import enSignIn from './locales/en/signIn.json';
import enValidation from './locales/en/validation.json';
import filCommon from './locales/fil/common.json';
import filErrors from './locales/fil/errors.json';
import filNavigation from './locales/fil/navigation.json';
import filPosting from './locales/fil/posting.json';
import filProfile from './locales/fil/profile.json';
import filSignIn from './locales/fil/signIn.json';
import filValidation from './locales/fil/validation.json';

/** One namespace a feature, in alphabetical order. */
export const resources = {
  en: {
    common: enCommon,
    errors: enErrors,
    navigation: enNavigation,
    posting: enPosting,
    profile: enProfile,
    signIn: enSignIn,
    validation: enValidation,
  },
  fil: {
    common: filCommon,
    errors: filErrors,
    navigation: filNavigation,
    posting: filPosting,
    profile: filProfile,
    signIn: filSignIn,
    validation: filValidation,
  },
};

export type Language = keyof typeof resources;
