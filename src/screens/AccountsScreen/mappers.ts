import type {Account} from '../../api/generated';
import {sumCentavos} from '../../utils/money';

const SECTION_KINDS = {
  cash: ['cash'],
  bankAndEwallet: ['bank', 'ewallet'],
  credit: ['credit'],
} as const satisfies Record<string, Account['kind'][]>;

export interface AccountSection {
  key: keyof typeof SECTION_KINDS;
  accounts: Account[];
}

export function sumBalances(accounts: Account[]): number {
  return sumCentavos(accounts.map(account => account.balanceCentavos));
}

export interface AccountsOverview {
  /** Cash, bank and e-wallet money. */
  totalCentavos: number;
  /** What the cards owe; a card in credit does not offset another. */
  owedCentavos: number;
  sections: AccountSection[];
  archivedAccounts: Account[];
}

export function buildAccountsOverview(accounts: Account[]): AccountsOverview {
  const activeAccounts = accounts.filter(account => !account.isArchived);
  const keys = Object.keys(SECTION_KINDS) as AccountSection['key'][];
  return {
    totalCentavos: sumBalances(accounts.filter(({kind}) => kind !== 'credit')),
    owedCentavos: sumCentavos(
      accounts.map(({kind, balanceCentavos}) =>
        kind === 'credit' ? Math.max(-balanceCentavos, 0) : 0,
      ),
    ),
    sections: keys
      .map(key => ({
        key,
        accounts: activeAccounts.filter(account =>
          SECTION_KINDS[key].some(kind => kind === account.kind),
        ),
      }))
      .filter(section => section.accounts.length > 0),
    archivedAccounts: accounts.filter(account => account.isArchived),
  };
}
