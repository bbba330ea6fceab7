import type {Account, EntrySummary} from '../api/generated';

/**
 * The account last used for `type`, then the last one used for a sale, income or
 * expense unless it is a card, then the first cash account. `entries` is newest first.
 */
export function findDefaultAccountId(
  accounts: Account[],
  entries: EntrySummary[],
  type?: EntrySummary['type'],
): string | null {
  function listUsedAccounts(
    types: (EntrySummary['type'] | undefined)[],
  ): Account[] {
    return entries
      .filter(
        entry =>
          types.includes(entry.type) &&
          !entry.reversedEntryId &&
          !entry.parentEntryId,
      )
      .flatMap(
        ({lines}) =>
          accounts.find(({id}) => id === lines[0]?.account?.id) ?? [],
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
