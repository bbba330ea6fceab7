import {
  useListCategoriesQuery,
  useListSpendingLimitsQuery,
  type Category,
  type SpendingLimit,
} from '../../api/generated';
import type {QueryResult} from '../../components/organisms/QueryState';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import {getMonth} from '../../utils/dates';

interface SpendingLimitLists {
  limits: SpendingLimit[];
  unlimitedCategories: Category[];
}

function buildLists(
  limits: SpendingLimit[],
  categories: Category[],
): SpendingLimitLists {
  return {
    limits,
    unlimitedCategories: categories.filter(
      ({id, kind, isArchived}) =>
        kind === 'expense' &&
        !isArchived &&
        !limits.some(limit => limit.categoryId === id),
    ),
  };
}

export function useSpendingLimitsScreen(): QueryResult<SpendingLimitLists> {
  const {spaceId, today} = useCurrentSpace();
  const limits = useListSpendingLimitsQuery({spaceId, month: getMonth(today)});
  const categories = useListCategoriesQuery({spaceId});
  return {
    currentData:
      limits.currentData &&
      categories.currentData &&
      buildLists(limits.currentData, categories.currentData),
    error: limits.error ?? categories.error,
    isFetching: limits.isFetching || categories.isFetching,
    refetch: () => Promise.all([limits.refetch(), categories.refetch()]),
  };
}
