import {useEffect} from 'react';

import {listTagsOfWrite} from '../api/cacheTags';
import {api} from '../api/generated';
import {useServices} from '../services/ServicesContext';
import {useAppDispatch, useAppSelector} from '../store/hooks';

/** The first event refetches at once; those of the next interval refetch together at its end. */
const REFETCH_INTERVAL_MS = 500;

/** Registers the session with the push gateway, and refetches what its events name. */
export function useLiveUpdates(): void {
  const dispatch = useAppDispatch();
  const {pushGateway} = useServices();
  const token = useAppSelector(state => state.session.credentials?.token);

  useEffect(() => {
    if (!token) {
      return;
    }
    // `undefined` stands for every space.
    const staleSpaceIds = new Set<string | undefined>();
    let timer: ReturnType<typeof setTimeout> | undefined;

    function refetchStaleSpaces(): void {
      timer = undefined;
      if (staleSpaceIds.size > 0) {
        const tags = [...staleSpaceIds].flatMap(listTagsOfWrite);
        staleSpaceIds.clear();
        timer = setTimeout(refetchStaleSpaces, REFETCH_INTERVAL_MS);
        dispatch(api.util.invalidateTags(tags));
      }
    }

    const unsubscribe = pushGateway.onMessage(event => {
      if (event.type !== 'heartbeat') {
        staleSpaceIds.add('spaceId' in event ? event.spaceId : undefined);
        if (timer === undefined) {
          refetchStaleSpaces();
        }
      }
    });
    pushGateway.register(token);
    // Android unmounts the app when its activity closes, so only a sign-out unregisters.
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [dispatch, pushGateway, token]);
}
