import {useListSuggestionsQuery, type EntrySummary} from '../api/generated';
import {findDefaultAccountId, listAccountUses} from '../utils/defaultAccount';
import {useAccounts} from './useAccounts';
import {useCurrentSpace} from './useCurrentSpace';
import {useRecentEntries} from './useRecentEntries';

/** The account to preselect for a new entry of `type`; null in a space with no account. */
export function useDefaultAccountId(
  type?: EntrySummary['type'],
): string | null {
  const {space} = useCurrentSpace();
  const {accounts} = useAccounts(space.id);
  const ownEntries = useRecentEntries().filter(
    ({author}) => author.id === space.personId,
  );
  // In a busy group, Home's latest entries may include none of this user's.
  const {currentData: suggestions} = useListSuggestionsQuery(
    {spaceId: space.id},
    {refetchOnMountOrArgChange: false},
  );
  return findDefaultAccountId(
    accounts,
    [...listAccountUses(ownEntries), ...(suggestions?.accounts ?? [])],
    type,
  );
}
