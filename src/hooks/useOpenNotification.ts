import {CommonActions, StackActions} from '@react-navigation/native';
import {useCallback} from 'react';

import {api} from '../api/generated';
import {navigationRef} from '../navigation/rootStack';
import type {NotificationTarget} from '../services/NotificationPresenter';
import type {AppThunk} from '../store/createStore';
import {useAppDispatch} from '../store/hooks';
import {selectSpaces} from '../store/selectors';
import {spaceSelected} from '../store/sessionSlice';

/** Resolves to false when the user is not a member of `spaceId`. */
function selectJoinedSpace(spaceId: string): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const isListed = (): boolean =>
      selectSpaces(getState()).some(({id}) => id === spaceId);
    if (!isListed()) {
      const options = {forceRefetch: true, subscribe: false};
      await dispatch(api.endpoints.listSpaces.initiate(undefined, options));
    }
    if (isListed()) {
      dispatch(spaceSelected(spaceId));
    }
    return isListed();
  };
}

/** Returns a function that marks a notification as read and opens its subject in its space. */
export function useOpenNotification(): (
  target: NotificationTarget,
) => Promise<void> {
  const dispatch = useAppDispatch();
  return useCallback(
    async ({route, spaceId, notificationId}) => {
      if (notificationId) {
        dispatch(api.endpoints.markNotificationRead.initiate({notificationId}));
      }
      if (spaceId && !(await dispatch(selectJoinedSpace(spaceId)))) {
        navigationRef.navigate('Inbox');
      } else if (route.name === 'Tabs') {
        navigationRef.dispatch(StackActions.popTo('Tabs', route.params));
      } else {
        navigationRef.dispatch(
          CommonActions.navigate(route.name, route.params),
        );
      }
    },
    [dispatch],
  );
}
