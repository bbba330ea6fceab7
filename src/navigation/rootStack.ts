import {
  createNavigationContainerRef,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type {BillType} from '../api/generated';
import type {AccountParamList} from './accountScreens';
import type {BillParamList} from './billScreens';
import type {CategoryParamList} from './categoryScreens';
import type {ClubParamList} from './clubScreens';
import type {GroupParamList} from './groupScreens';
import type {EntryParamList} from './entryScreens';
import type {HistoryParamList} from './historyScreens';
import type {HomeParamList} from './homeScreens';
import type {InboxParamList} from './inboxScreens';
import type {LoanParamList} from './loanScreens';
import type {PayParamList} from './payScreens';
import type {ProfileParamList} from './profileScreens';
import type {ReportParamList} from './reportScreens';
import type {SignInParamList} from './signInScreens';

export type TabParamList = {
  Home: undefined;
  Bills: {type: BillType} | undefined;
  Loans: undefined;
  Reports: undefined;
};

type MainParamList = {
  SessionLoading: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
};

/** The routes of every feature, each declared in its <feature>Screens file. */
export type RootStackParamList = MainParamList &
  AccountParamList &
  BillParamList &
  CategoryParamList &
  ClubParamList &
  GroupParamList &
  EntryParamList &
  HistoryParamList &
  HomeParamList &
  InboxParamList &
  LoanParamList &
  PayParamList &
  ProfileParamList &
  ReportParamList &
  SignInParamList;

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

// Types useNavigation() everywhere.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}

export const RootStack = createNativeStackNavigator<RootStackParamList>();

/** Navigates from outside a screen, such as after a notification is pressed. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();

/** A form slides up but is not a native modal, which would cover snackbars. */
export const formScreenOptions: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
};
