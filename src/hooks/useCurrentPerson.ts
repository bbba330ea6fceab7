import {useMemo} from 'react';

import type {PersonSummary} from '../api/generated';
import {useCurrentSpace} from './useCurrentSpace';
import {useCurrentUser} from './useCurrentUser';

/** The user as a person of the current space. */
export function useCurrentPerson(): PersonSummary {
  const {nickname, photoUrl} = useCurrentUser();
  const {personId} = useCurrentSpace().space;
  return useMemo(
    () => ({id: personId, name: nickname ?? '', photoUrl}),
    [nickname, personId, photoUrl],
  );
}
