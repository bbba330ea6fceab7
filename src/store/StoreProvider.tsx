import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {Provider} from 'react-redux';
import {useServices} from '../services/ServicesContext';
import {createStore} from './createStore';
import {watchDeviceEvents} from './deviceEvents';
import {OfflineDataLoader} from './OfflineDataLoader';
import {startPersistence} from './persistence';
import {restoreSession} from './session';

export function StoreProvider({children}: PropsWithChildren): ReactElement {
  const services = useServices();
  const [store] = useState(() => createStore(services));

  useEffect(() => {
    const stopFunctions = [
      startPersistence(store),
      watchDeviceEvents(store, services.networkMonitor, () => undefined),
    ];
    store.dispatch(restoreSession());
    return () => stopFunctions.forEach(stop => stop());
  }, [services, store]);

  return (
    <Provider store={store}>
      <OfflineDataLoader />
      {children}
    </Provider>
  );
}
