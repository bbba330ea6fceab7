import type {EntrySummary} from '../api/generated';
import {findDefaultAccountId} from '../utils/defaultAccount';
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
  return findDefaultAccountId(accounts, ownEntries, type);
}
