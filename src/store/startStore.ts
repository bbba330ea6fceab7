import type {NetworkMonitor} from '../services/NetworkMonitor';
import type {AppStore} from './createStore';
import {watchDeviceEvents} from './deviceEvents';
import {startPersistence} from './persistence';
import type {QueueSender} from './queue/QueueSender';
import {restoreSession} from './session';

/** Restores the last session and starts the background work. Returns the function that stops it. */
export function startStore(
  store: AppStore,
  sender: QueueSender,
  networkMonitor: NetworkMonitor,
): () => void {
  const stopFunctions = [
    startPersistence(store),
    watchDeviceEvents(store, networkMonitor, sender.retryNow),
    sender.start(),
  ];
  store.dispatch(restoreSession());
  return () => stopFunctions.forEach(stop => stop());
}
