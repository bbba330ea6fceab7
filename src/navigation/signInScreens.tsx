import {ProfileSetupScreen} from '../screens/ProfileSetupScreen/ProfileSetupScreen';
import {SignInCodeScreen} from '../screens/SignInCodeScreen/SignInCodeScreen';
import {SignInScreen} from '../screens/SignInScreen/SignInScreen';
import {RootStack} from './rootStack';

export type SignInParamList = {
  SignIn: undefined;
  SignInCode: {email: string; resendAtMs: number};
  ProfileSetup: undefined;
};

export const signInScreens = (
  <RootStack.Group>
    <RootStack.Screen name="SignIn" component={SignInScreen} />
    <RootStack.Screen name="SignInCode" component={SignInCodeScreen} />
  </RootStack.Group>
);

export const profileSetupScreen = (
  <RootStack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
);
