import type {NavigatorScreenParams} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabParamList = {
  Home: undefined;
  Bills: undefined;
  Loans: undefined;
  Reports: undefined;
};

type MainParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
};

/** The routes of every feature, each declared in its <feature>Screens file. */
export type RootStackParamList = MainParamList;

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

// Types useNavigation() everywhere.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}

export const RootStack = createNativeStackNavigator<RootStackParamList>();
