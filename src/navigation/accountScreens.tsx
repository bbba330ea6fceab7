import {AccountDetailScreen} from '../screens/AccountDetailScreen/AccountDetailScreen';
import {AccountEditorScreen} from '../screens/AccountEditorScreen/AccountEditorScreen';
import type {AccountFormValues} from '../screens/AccountEditorScreen/schema';
import {AccountsScreen} from '../screens/AccountsScreen/AccountsScreen';
import {CorrectBalanceScreen} from '../screens/CorrectBalanceScreen/CorrectBalanceScreen';
import type {CorrectionFormValues} from '../screens/CorrectBalanceScreen/useCorrectBalanceScreen';
import {formScreenOptions, RootStack} from './rootStack';

export type AccountParamList = {
  Accounts: undefined;
  AccountDetail: {accountId: string};
  /** `accountId` is the client id of a refused account, from Needs attention. */
  AccountEditor:
    (Partial<AccountFormValues> & {accountId?: string}) | undefined;
  CorrectBalance: {
    accountId: string;
    postingId?: string;
    prefill?: CorrectionFormValues;
  };
};

export const accountScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Accounts" component={AccountsScreen} />
    <RootStack.Screen name="AccountDetail" component={AccountDetailScreen} />
    <RootStack.Screen
      name="AccountEditor"
      component={AccountEditorScreen}
      options={formScreenOptions}
    />
    <RootStack.Screen
      name="CorrectBalance"
      component={CorrectBalanceScreen}
      options={formScreenOptions}
    />
  </RootStack.Group>
);
