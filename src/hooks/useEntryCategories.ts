import {
  useListCategoriesQuery,
  type Category,
  type EntrySummary,
} from '../api/generated';
import {useCurrentSpace} from './useCurrentSpace';

const CATEGORY_KINDS: Partial<Record<EntrySummary['type'], Category['kind']>> =
  {
    sale: 'sale',
    receivable: 'sale',
    income: 'income',
    expense: 'expense',
    bill: 'expense',
  };

/** The categories that an entry of `type` can take; none for a transfer or a loan. */
export function useEntryCategories(type: EntrySummary['type']): Category[] {
  const {currentData = []} = useListCategoriesQuery({
    spaceId: useCurrentSpace().spaceId,
  });
  return currentData.filter(
    ({kind, isArchived}) => kind === CATEGORY_KINDS[type] && !isArchived,
  );
}
