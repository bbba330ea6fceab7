import {skipToken} from '@reduxjs/toolkit/query';
import {useEffect} from 'react';

import {api} from '../api/generated';
import {useAppDispatch, useAppSelector} from './hooks';
import {selectCurrentSpace, selectSpaces} from './selectors';

/** What Home, Bills, Loans and the editors need, so that any space works offline without an earlier visit. */
const SPACE_ENDPOINTS = [
  'getHome',
  'getBillOverview',
  'getLoans',
  'getSavingsClub',
  'listCategories',
  'listPeople',
  'listSuggestions',
] as const;

const PREFETCH_MAX_AGE_SECONDS = 300;

/** Keeps the profile, the spaces and the current space up to date, and prefetches the other spaces. */
export function OfflineDataLoader(): null {
  const dispatch = useAppDispatch();
  const hasSession = useAppSelector(
    state => state.session.credentials !== null,
  );
  const isOnline = useAppSelector(state => state.connectivity.isOnline);
  const spaces = useAppSelector(selectSpaces);
  const currentSpaceId = useAppSelector(state => selectCurrentSpace(state)?.id);

  api.useGetMeQuery(hasSession ? undefined : skipToken);
  api.useListSpacesQuery(hasSession ? undefined : skipToken);

  const spaceArgs =
    hasSession && currentSpaceId ? {spaceId: currentSpaceId} : skipToken;
  api.endpoints.getHome.useQuerySubscription(spaceArgs);
  api.endpoints.getBillOverview.useQuerySubscription(spaceArgs);
  api.endpoints.getLoans.useQuerySubscription(spaceArgs);
  api.endpoints.getSavingsClub.useQuerySubscription(spaceArgs);
  api.endpoints.listCategories.useQuerySubscription(spaceArgs);
  api.endpoints.listPeople.useQuerySubscription(spaceArgs);
  api.endpoints.listSuggestions.useQuerySubscription(spaceArgs);

  useEffect(() => {
    if (!hasSession || !isOnline) {
      return;
    }
    for (const {id: spaceId} of spaces) {
      for (const name of SPACE_ENDPOINTS) {
        dispatch(
          api.util.prefetch(
            name,
            {spaceId},
            {ifOlderThan: PREFETCH_MAX_AGE_SECONDS},
          ),
        );
      }
    }
  }, [dispatch, hasSession, isOnline, spaces]);

  return null;
}
