import {ProfileScreen} from '../screens/ProfileScreen/ProfileScreen';
import {RootStack} from './rootStack';

export type ProfileParamList = {
  Profile: undefined;
};

export const profileScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Profile" component={ProfileScreen} />
  </RootStack.Group>
);
