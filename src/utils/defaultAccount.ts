import type {
  Account,
  AccountSuggestion,
  EntrySummary,
  EntryType,
} from '../api/generated';

/** The first account of each entry that was entered directly. */
export function listAccountUses(entries: EntrySummary[]): AccountSuggestion[] {
  return entries.flatMap(({type, lines, reversedEntryId, parentEntryId}) => {
    const accountId = lines[0]?.account?.id;
    return accountId && !reversedEntryId && !parentEntryId
      ? {type, accountId}
      : [];
  });
}

/**
 * The account last used for `type`, then the last one used for a sale, income or
 * expense unless it is a card, then the first cash account. `uses` is newest first.
 */
export function findDefaultAccountId(
  accounts: Account[],
  uses: AccountSuggestion[],
  type?: EntryType,
): string | null {
  function listUsedAccounts(types: (EntryType | undefined)[]): Account[] {
    return uses
      .filter(use => types.includes(use.type))
      .flatMap(
        ({accountId}) => accounts.find(({id}) => id === accountId) ?? [],
      );
  }

  const [account] = [
    ...listUsedAccounts([type]),
    ...listUsedAccounts(['sale', 'income', 'expense']).filter(
      ({kind}) => kind !== 'credit',
    ),
    ...accounts.filter(({kind}) => kind === 'cash'),
    ...accounts,
  ];
  return account?.id ?? null;
}
