import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {Provider} from 'react-redux';
import {useServices} from '../services/ServicesContext';
import {createStore} from './createStore';
import {LanguageSync} from './LanguageSync';
import {OfflineDataLoader} from './OfflineDataLoader';
import {QueueContext} from './queue/QueueContext';
import {QueueSender} from './queue/QueueSender';
import {startStore} from './startStore';

export function StoreProvider({children}: PropsWithChildren): ReactElement {
  const services = useServices();
  const [store] = useState(() => createStore(services));
  const [sender] = useState(() => new QueueSender(store));

  useEffect(
    () => startStore(store, sender, services.networkMonitor),
    [sender, services, store],
  );

  return (
    <Provider store={store}>
      <QueueContext value={sender}>
        <OfflineDataLoader />
        <LanguageSync />
        {children}
      </QueueContext>
    </Provider>
  );
}
