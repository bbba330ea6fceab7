import enAccounts from './locales/en/accounts.json';
import enBills from './locales/en/bills.json';
import enCategories from './locales/en/categories.json';
import enClubs from './locales/en/clubs.json';
import enCommon from './locales/en/common.json';
import enEntryDetail from './locales/en/entryDetail.json';
import enEntryEditor from './locales/en/entryEditor.json';
import enEntryRow from './locales/en/entryRow.json';
import enErrors from './locales/en/errors.json';
import enGroups from './locales/en/groups.json';
import enHistory from './locales/en/history.json';
import enHome from './locales/en/home.json';
import enInbox from './locales/en/inbox.json';
import enLoans from './locales/en/loans.json';
import enNavigation from './locales/en/navigation.json';
import enNeedsAttention from './locales/en/needsAttention.json';
import enPay from './locales/en/pay.json';
import enPersonPicker from './locales/en/personPicker.json';
import enPosting from './locales/en/posting.json';
import enProfile from './locales/en/profile.json';
import enProfitShare from './locales/en/profitShare.json';
import enReceipts from './locales/en/receipts.json';
import enReports from './locales/en/reports.json';
import enSignIn from './locales/en/signIn.json';
import enValidation from './locales/en/validation.json';
import filAccounts from './locales/fil/accounts.json';
import filBills from './locales/fil/bills.json';
import filCategories from './locales/fil/categories.json';
import filClubs from './locales/fil/clubs.json';
import filCommon from './locales/fil/common.json';
import filEntryDetail from './locales/fil/entryDetail.json';
import filEntryEditor from './locales/fil/entryEditor.json';
import filEntryRow from './locales/fil/entryRow.json';
import filErrors from './locales/fil/errors.json';
import filGroups from './locales/fil/groups.json';
import filHistory from './locales/fil/history.json';
import filHome from './locales/fil/home.json';
import filInbox from './locales/fil/inbox.json';
import filLoans from './locales/fil/loans.json';
import filNavigation from './locales/fil/navigation.json';
import filNeedsAttention from './locales/fil/needsAttention.json';
import filPay from './locales/fil/pay.json';
import filPersonPicker from './locales/fil/personPicker.json';
import filPosting from './locales/fil/posting.json';
import filProfile from './locales/fil/profile.json';
import filProfitShare from './locales/fil/profitShare.json';
import filReceipts from './locales/fil/receipts.json';
import filReports from './locales/fil/reports.json';
import filSignIn from './locales/fil/signIn.json';
import filValidation from './locales/fil/validation.json';

/** One namespace a feature, in alphabetical order. */
export const resources = {
  en: {
    accounts: enAccounts,
    bills: enBills,
    categories: enCategories,
    clubs: enClubs,
    common: enCommon,
    entryDetail: enEntryDetail,
    entryEditor: enEntryEditor,
    entryRow: enEntryRow,
    errors: enErrors,
    groups: enGroups,
    history: enHistory,
    home: enHome,
    inbox: enInbox,
    loans: enLoans,
    navigation: enNavigation,
    needsAttention: enNeedsAttention,
    pay: enPay,
    personPicker: enPersonPicker,
    posting: enPosting,
    profile: enProfile,
    profitShare: enProfitShare,
    receipts: enReceipts,
    reports: enReports,
    signIn: enSignIn,
    validation: enValidation,
  },
  fil: {
    accounts: filAccounts,
    bills: filBills,
    categories: filCategories,
    clubs: filClubs,
    common: filCommon,
    entryDetail: filEntryDetail,
    entryEditor: filEntryEditor,
    entryRow: filEntryRow,
    errors: filErrors,
    groups: filGroups,
    history: filHistory,
    home: filHome,
    inbox: filInbox,
    loans: filLoans,
    navigation: filNavigation,
    needsAttention: filNeedsAttention,
    pay: filPay,
    personPicker: filPersonPicker,
    posting: filPosting,
    profile: filProfile,
    profitShare: filProfitShare,
    receipts: filReceipts,
    reports: filReports,
    signIn: filSignIn,
    validation: filValidation,
  },
};

export type Language = keyof typeof resources;
