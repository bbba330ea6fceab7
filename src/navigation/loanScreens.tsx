import type {
  DebtFormValues,
  PartyFields,
} from '../screens/DebtEditorScreen/debtForm';
import {LoanEditorScreen} from '../screens/DebtEditorScreen/LoanEditorScreen';
import {RepaymentEditorScreen} from '../screens/DebtEditorScreen/RepaymentEditorScreen';
import {PersonLoansScreen} from '../screens/PersonLoansScreen/PersonLoansScreen';
import type {PairKey} from '../utils/loanPairs';
import {formScreenOptions, RootStack} from './rootStack';

export interface DebtEditorParams {
  prefill?: Partial<DebtFormValues>;
  /** The id of the refused entry that the form corrects. */
  postingId?: string;
}

export type LoanParamList = {
  PersonLoans: PairKey;
  LoanEditor: DebtEditorParams | undefined;
  RepaymentEditor: DebtEditorParams & {prefill: PartyFields};
};

export const loanScreens = (
  <RootStack.Group>
    <RootStack.Screen name="PersonLoans" component={PersonLoansScreen} />
    <RootStack.Screen
      name="LoanEditor"
      component={LoanEditorScreen}
      options={formScreenOptions}
    />
    <RootStack.Screen
      name="RepaymentEditor"
      component={RepaymentEditorScreen}
      options={formScreenOptions}
    />
  </RootStack.Group>
);
