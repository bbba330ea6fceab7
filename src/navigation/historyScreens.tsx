import {EntriesScreen} from '../screens/EntriesScreen/EntriesScreen';
import type {EntryFilters} from '../screens/EntriesScreen/filters';
import {RootStack} from './rootStack';

export type HistoryParamList = {
  /** The params are the initial filters. */
  Entries: EntryFilters | undefined;
};

export const historyScreens = (
  <RootStack.Screen name="Entries" component={EntriesScreen} />
);
