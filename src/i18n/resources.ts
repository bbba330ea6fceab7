import enCommon from './locales/en/common.json';
import enEntryRow from './locales/en/entryRow.json';
import enErrors from './locales/en/errors.json';
import enHome from './locales/en/home.json';
import enNavigation from './locales/en/navigation.json';
import enNeedsAttention from './locales/en/needsAttention.json';
import enPosting from './locales/en/posting.json';
import enProfile from './locales/en/profile.json';
import enSignIn from './locales/en/signIn.json';
import enValidation from './locales/en/validation.json';
import filCommon from './locales/fil/common.json';
import filEntryRow from './locales/fil/entryRow.json';
import filErrors from './locales/fil/errors.json';
import filHome from './locales/fil/home.json';
import filNavigation from './locales/fil/navigation.json';
import filNeedsAttention from './locales/fil/needsAttention.json';
import filPosting from './locales/fil/posting.json';
import filProfile from './locales/fil/profile.json';
import filSignIn from './locales/fil/signIn.json';
import filValidation from './locales/fil/validation.json';

/** One namespace a feature, in alphabetical order. */
export const resources = {
  en: {
    common: enCommon,
    entryRow: enEntryRow,
    errors: enErrors,
    home: enHome,
    navigation: enNavigation,
    needsAttention: enNeedsAttention,
    posting: enPosting,
    profile: enProfile,
    signIn: enSignIn,
    validation: enValidation,
  },
  fil: {
    common: filCommon,
    entryRow: filEntryRow,
    errors: filErrors,
    home: filHome,
    navigation: filNavigation,
    needsAttention: filNeedsAttention,
    posting: filPosting,
    profile: filProfile,
    signIn: filSignIn,
    validation: filValidation,
  },
};

export type Language = keyof typeof resources;
