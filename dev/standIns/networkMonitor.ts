import type {NetworkMonitor} from '../../src/services/NetworkMonitor';

export const networkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const subscription = new AbortController();
    const notifyListener = (): void => listener(navigator.onLine);
    addEventListener('online', notifyListener, {signal: subscription.signal});
    addEventListener('offline', notifyListener, {signal: subscription.signal});
    notifyListener();
    return () => subscription.abort();
  },
};
