import {useCallback} from 'react';

import {listTagsOfWrite} from '../api/cacheTags';
import {api} from '../api/generated';
import {useAppDispatch} from '../store/hooks';
import {useCurrentSpace} from './useCurrentSpace';
import {useQueue} from './useQueue';

/** For pull to refresh: sends pending entries and refetches what shows of the current space. */
export function useRefreshSpace(): () => Promise<unknown> {
  const dispatch = useAppDispatch();
  const {retryNow} = useQueue();
  const {spaceId} = useCurrentSpace();
  return useCallback(() => {
    dispatch(api.util.invalidateTags(listTagsOfWrite(spaceId)));
    retryNow();
    return Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  }, [dispatch, retryNow, spaceId]);
}
