import {InboxScreen} from '../screens/InboxScreen/InboxScreen';
import {RootStack} from './rootStack';

export type InboxParamList = {Inbox: undefined};

export const inboxScreens = (
  <RootStack.Screen name="Inbox" component={InboxScreen} />
);
