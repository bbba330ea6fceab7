import {setupListeners} from '@reduxjs/toolkit/query';
import {AppState} from 'react-native';
import type {NetworkMonitor} from '../services/NetworkMonitor';
import {connectivityChanged} from './connectivitySlice';
import type {AppStore} from './createStore';

/** Refetches and calls `onResume` after a reconnection or a return to the foreground. */
export function watchDeviceEvents(
  store: AppStore,
  networkMonitor: NetworkMonitor,
  onResume: () => void,
): () => void {
  return setupListeners(store.dispatch, (dispatch, {onFocus, onOnline}) => {
    const unsubscribeFromNetwork = networkMonitor.subscribe(isOnline => {
      const wasOnline = store.getState().connectivity.isOnline;
      dispatch(connectivityChanged(isOnline));
      if (isOnline && !wasOnline) {
        dispatch(onOnline());
        onResume();
      }
    });
    const appStateSubscription = AppState.addEventListener('change', status => {
      if (status === 'active') {
        dispatch(onFocus());
        onResume();
      }
    });
    return () => {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  });
}
