import type {Invitation} from '../api/generated';
import {ActivityScreen} from '../screens/ActivityScreen/ActivityScreen';
import {DeleteAccountScreen} from '../screens/DeleteAccountScreen/DeleteAccountScreen';
import {GroupSettingsScreen} from '../screens/GroupSettingsScreen/GroupSettingsScreen';
import {InviteLinkScreen} from '../screens/InviteLinkScreen/InviteLinkScreen';
import {JoinInviteScreen} from '../screens/JoinInviteScreen/JoinInviteScreen';
import {JoinRequestScreen} from '../screens/JoinRequestScreen/JoinRequestScreen';
import {JoinScreen} from '../screens/JoinScreen/JoinScreen';
import {MembersScreen} from '../screens/MembersScreen/MembersScreen';
import {NewGroupScreen} from '../screens/NewGroupScreen/NewGroupScreen';
import {RootStack, formScreenOptions} from './rootStack';

export type GroupParamList = {
  NewGroup: undefined;
  GroupSettings: undefined;
  Members: undefined;
  Activity: undefined;
  Join: undefined;
  /** A scanned, pasted or opened link, or an invitation to the user's address. */
  JoinInvite: {token: string} | {invitation: Invitation};
  JoinRequest: {joinRequestId: string; groupName: string};
  InviteLink: {token: string};
  DeleteAccount: undefined;
};

export const groupScreens = (
  <RootStack.Group>
    <RootStack.Screen
      name="NewGroup"
      component={NewGroupScreen}
      options={formScreenOptions}
    />
    <RootStack.Screen
      name="GroupSettings"
      component={GroupSettingsScreen}
      options={formScreenOptions}
    />
    <RootStack.Screen name="Members" component={MembersScreen} />
    <RootStack.Screen name="Activity" component={ActivityScreen} />
    <RootStack.Screen name="Join" component={JoinScreen} />
    <RootStack.Screen name="JoinInvite" component={JoinInviteScreen} />
    <RootStack.Screen name="JoinRequest" component={JoinRequestScreen} />
    <RootStack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </RootStack.Group>
);

/** Registered for every session status, because a link can arrive at any time. */
export const inviteLinkScreen = (
  <RootStack.Screen
    name="InviteLink"
    component={InviteLinkScreen}
    options={{animation: 'none'}}
  />
);
