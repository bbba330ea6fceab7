import {addListener, removeListener} from '@reduxjs/toolkit';
import {skipToken} from '@reduxjs/toolkit/query';
import {useEffect} from 'react';

import {api, useGetAlertsQuery, type Alerts} from '../api/generated';
import {useServices} from '../services/ServicesContext';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {selectSessionStatus, selectSpaces} from '../store/selectors';
import {
  clearSystemNotifications,
  syncSystemNotifications,
} from './systemNotifications';
import {useLiveUpdates} from './useLiveUpdates';

/** Keeps open screens live, and the system's notifications equal to the server's alerts. */
export function NotificationSync(): null {
  const services = useServices();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectSessionStatus);
  const isInGroup = useAppSelector(state =>
    selectSpaces(state).some(space => space.kind === 'group'),
  );
  const {currentData: summary, refetch} = useGetAlertsQuery(
    status === 'signedIn' ? undefined : skipToken,
  );
  const needsPermission =
    summary !== undefined &&
    (isInGroup ||
      summary.unreadCount > 0 ||
      summary.upcomingReminders.length > 0);

  useLiveUpdates();

  // Only a response counts: the cache can be older than what a background fetch has scheduled.
  useEffect(() => {
    if (status !== 'signedIn') {
      return;
    }
    const listener = {
      matcher: api.endpoints.getAlerts.matchFulfilled,
      effect: ({payload}: {payload: Alerts}) =>
        syncSystemNotifications(services, payload),
    };
    dispatch(addListener(listener));
    return () => {
      dispatch(removeListener(listener));
    };
  }, [dispatch, services, status]);

  useEffect(() => {
    if (status === 'signedOut') {
      services.pushGateway.unregister();
      clearSystemNotifications(services);
    }
  }, [services, status]);

  useEffect(() => {
    const {notificationPresenter} = services;
    async function requestPermissionOnce(): Promise<void> {
      if ((await notificationPresenter.getPermission()) === 'undetermined') {
        await notificationPresenter.requestPermission();
        refetch();
      }
    }
    if (needsPermission) {
      requestPermissionOnce().catch(error => {
        console.warn('Requesting the notification permission failed', error);
      });
    }
  }, [needsPermission, refetch, services]);

  return null;
}
