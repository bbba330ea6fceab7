import NetInfo from '@react-native-community/netinfo';
import type {NetworkMonitor} from '../NetworkMonitor';

// The reachability test would send requests to a third party's server.
NetInfo.configure({reachabilityShouldRun: () => false});

export const networkMonitor: NetworkMonitor = {
  // An unknown state (null) counts as online, so that requests are attempted.
  subscribe: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
