import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';

import type {TabParamList} from './rootStack';
import {TabBar} from './TabBar';
import {tabs} from './tabs';
import {useNotificationPresses} from './useNotificationPresses';
import {usePendingInvite} from './usePendingInvite';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar({state}: BottomTabBarProps): ReactElement {
  return <TabBar activeIndex={state.index} />;
}

export function TabNavigator(): ReactElement {
  useNotificationPresses();
  usePendingInvite();
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      {tabs.map(({name, component}) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
