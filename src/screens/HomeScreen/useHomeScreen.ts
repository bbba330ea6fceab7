import {useMemo} from 'react';

import {useGetHomeQuery} from '../../api/generated';
import type {QueryResult} from '../../components/organisms/QueryState';
import {useCurrentPerson} from '../../hooks/useCurrentPerson';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import {useOperations} from '../../hooks/useOperations';
import {useRefreshSpace} from '../../hooks/useRefreshSpace';
import {buildHomeSummary, type HomeSummary} from './mappers';
import {resolveQuickActions, type QuickActionDefinition} from './quickActions';

interface HomeScreenModel {
  nickname: string;
  query: QueryResult<HomeSummary>;
  quickActions: QuickActionDefinition[];
  refresh: () => Promise<unknown>;
}

export function useHomeScreen(): HomeScreenModel {
  const currentSpace = useCurrentSpace();
  const {spaceId, today} = currentSpace;
  const person = useCurrentPerson();
  const operations = useOperations(spaceId);
  const {
    currentData: home,
    error,
    isFetching,
    refetch,
  } = useGetHomeQuery({spaceId});
  const summary = useMemo(
    () => home && buildHomeSummary(home, operations, person, today),
    [home, operations, person, today],
  );
  return {
    nickname: person.name,
    query: {currentData: summary, error, isFetching, refetch},
    quickActions: resolveQuickActions(home?.quickActions ?? [], currentSpace),
    refresh: useRefreshSpace(),
  };
}
