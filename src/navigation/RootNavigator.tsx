import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import type {ReactElement} from 'react';

import type {Colors} from '../constants/colors';
import {useSession} from '../hooks/useSession';
import {useTheme} from '../hooks/useTheme';
import {SessionLoadingScreen} from '../screens/SessionLoadingScreen/SessionLoadingScreen';
import {accountScreens} from './accountScreens';
import {billScreens} from './billScreens';
import {categoryScreens} from './categoryScreens';
import {clubScreens} from './clubScreens';
import {groupScreens, inviteLinkScreen} from './groupScreens';
import {entryScreens} from './entryScreens';
import {historyScreens} from './historyScreens';
import {homeScreens} from './homeScreens';
import {inboxScreens} from './inboxScreens';
import {linking} from './linking';
import {loanScreens} from './loanScreens';
import {payScreens} from './payScreens';
import {profileScreens} from './profileScreens';
import {reportScreens} from './reportScreens';
import {navigationRef, RootStack} from './rootStack';
import {profileSetupScreen, signInScreens} from './signInScreens';
import {TabNavigator} from './TabNavigator';
import {useEndedMembershipCount} from './useEndedMembershipCount';

const signedInScreens = (
  <>
    <RootStack.Screen name="Tabs" component={TabNavigator} />
    {accountScreens}
    {billScreens}
    {categoryScreens}
    {clubScreens}
    {groupScreens}
    {entryScreens}
    {historyScreens}
    {homeScreens}
    {inboxScreens}
    {loanScreens}
    {payScreens}
    {profileScreens}
    {reportScreens}
  </>
);

const screensBySessionStatus = {
  loading: (
    <RootStack.Screen name="SessionLoading" component={SessionLoadingScreen} />
  ),
  signedOut: signInScreens,
  needsProfile: profileSetupScreen,
  signedIn: signedInScreens,
};

function buildNavigationTheme(colors: Colors, isDark: boolean): Theme {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {...DefaultTheme.colors, background: colors.background},
  };
}

export function RootNavigator(): ReactElement {
  const {colors, scheme} = useTheme();
  const {status} = useSession();
  const endedMembershipCount = useEndedMembershipCount();
  if (status === 'restoring') {
    return <SessionLoadingScreen />;
  }
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      documentTitle={{enabled: false}}
      theme={buildNavigationTheme(colors, scheme === 'dark')}>
      <RootStack.Navigator screenOptions={{headerShown: false}}>
        {/* A new key closes every screen: a form left open would save into Personal. */}
        <RootStack.Group navigationKey={String(endedMembershipCount)}>
          {screensBySessionStatus[status]}
        </RootStack.Group>
        {inviteLinkScreen}
      </RootStack.Navigator>
    </NavigationContainer>
  );
}
