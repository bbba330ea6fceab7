import {skipToken} from '@reduxjs/toolkit/query';

import {api} from '../api/generated';
import {useAppSelector} from './hooks';

/** Keeps the profile and the spaces loaded. */
export function OfflineDataLoader(): null {
  const hasSession = useAppSelector(
    state => state.session.credentials !== null,
  );
  api.useGetMeQuery(hasSession ? undefined : skipToken);
  api.useListSpacesQuery(hasSession ? undefined : skipToken);
  return null;
}
