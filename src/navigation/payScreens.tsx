import type {PayRule} from '../api/generated';
import {PayHistoryScreen} from '../screens/PayHistoryScreen/PayHistoryScreen';
import {PayRuleEditorScreen} from '../screens/PayRuleEditorScreen/PayRuleEditorScreen';
import {ProfitShareEditorScreen} from '../screens/ProfitShareEditorScreen/ProfitShareEditorScreen';
import type {ProfitShareFormValues} from '../screens/ProfitShareEditorScreen/schema';
import {ProfitSharesScreen} from '../screens/ProfitSharesScreen/ProfitSharesScreen';
import {TeamPayScreen} from '../screens/TeamPayScreen/TeamPayScreen';
import {formScreenOptions, RootStack} from './rootStack';

export type PayParamList = {
  TeamPay: undefined;
  PayHistory: undefined;
  PayRuleEditor: {rule?: PayRule};
  ProfitShares: undefined;
  ProfitShareEditor: {
    prefill: Pick<ProfitShareFormValues, 'month' | 'partners'> &
      Partial<ProfitShareFormValues>;
    postingId?: string;
  };
};

export const payScreens = (
  <RootStack.Group>
    <RootStack.Screen name="TeamPay" component={TeamPayScreen} />
    <RootStack.Screen name="PayHistory" component={PayHistoryScreen} />
    <RootStack.Screen
      name="PayRuleEditor"
      component={PayRuleEditorScreen}
      options={formScreenOptions}
    />
    <RootStack.Screen name="ProfitShares" component={ProfitSharesScreen} />
    <RootStack.Screen
      name="ProfitShareEditor"
      component={ProfitShareEditorScreen}
      options={formScreenOptions}
    />
  </RootStack.Group>
);
