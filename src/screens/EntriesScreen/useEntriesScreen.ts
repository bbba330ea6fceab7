import {useMemo, useState} from 'react';

import {
  useListCategoriesQuery,
  useListPeopleQuery,
  type ListEntriesApiResponse,
} from '../../api/generated';
import {useEntryPagesInfiniteQuery} from '../../api/pagedApi';
import type {PagedQuery} from '../../components/organisms/PagedList';
import {useAccounts} from '../../hooks/useAccounts';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {usePendingEntries} from '../../hooks/usePendingEntries';
import {useRecentEntries} from '../../hooks/useRecentEntries';
import {i18n} from '../../i18n/i18n';
import {
  mergePendingEntries,
  type ListedEntry,
} from '../../store/queue/pendingEntries';
import {matchesFilters, toQueryParams, type EntryFilters} from './filters';
import {groupEntriesByDay, type EntryDay, type FilterChoices} from './mappers';

const SEARCH_DELAY_MS = 250;

export interface EntriesScreenModel {
  query: PagedQuery;
  days: EntryDay[];
  pendingEntries: ListedEntry[];
  /** Home's entries that are missing from `days` because the list failed to load. */
  recentEntries: ListedEntry[];
  totals: ListEntriesApiResponse['totals'] | undefined;
  filters: EntryFilters;
  setFilters: (filters: EntryFilters) => void;
  choices: FilterChoices;
  searchText: string;
  setSearchText: (text: string) => void;
}

function useFilterChoices(spaceId: string): FilterChoices {
  const {allAccounts} = useAccounts(spaceId);
  const {currentData: categories = []} = useListCategoriesQuery({spaceId});
  const {currentData: people = []} = useListPeopleQuery({spaceId});
  return {
    accountId: allAccounts,
    categoryId: categories.map(({id, name, kind}) => ({
      id,
      name,
      subtitle: i18n.t(`history:types.${kind}`),
    })),
    authorId: people.filter(person => person.kind !== 'name_only'),
  };
}

export function useEntriesScreen(
  initialFilters: EntryFilters,
): EntriesScreenModel {
  const {spaceId} = useCurrentSpace();
  const [filters, setFilters] = useState(initialFilters);
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  const query = useEntryPagesInfiniteQuery({
    spaceId,
    ...toQueryParams(filters, search),
  });
  const pages = query.currentData?.pages;
  const days = useMemo(() => groupEntriesByDay(pages ?? []), [pages]);
  const pendingEntries = mergePendingEntries(
    usePendingEntries().filter(entry => matchesFilters(entry, filters, search)),
    days.flatMap(day => day.entries),
  ).filter(entry => entry.isPending);
  // Home is refetched after every sync, so it can hold entries that a failed list lacks.
  const listedIds = new Set(days.flatMap(day => day.entries.map(({id}) => id)));
  const recentEntries = useRecentEntries().filter(
    entry =>
      query.error !== undefined &&
      !entry.isPending &&
      !listedIds.has(entry.id) &&
      matchesFilters(entry, filters, search),
  );
  const hasDeviceEntries = pendingEntries.length + recentEntries.length > 0;

  return {
    // Defined data replaces the error screen with a banner over the device's entries.
    query:
      query.error && hasDeviceEntries
        ? {...query, currentData: pages ?? []}
        : query,
    days,
    pendingEntries,
    recentEntries,
    totals: pages?.[0].totals,
    filters,
    setFilters,
    choices: useFilterChoices(spaceId),
    searchText,
    setSearchText,
  };
}
