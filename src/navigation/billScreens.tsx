import type {BillType, RepeatingBill} from '../api/generated';
import {BillListScreen} from '../screens/BillListScreen/BillListScreen';
import {CustomerScreen} from '../screens/CustomerScreen/CustomerScreen';
import {CustomersScreen} from '../screens/CustomersScreen/CustomersScreen';
import {PaymentEditorScreen} from '../screens/PaymentEditorScreen/PaymentEditorScreen';
import type {PaymentFormValues} from '../screens/PaymentEditorScreen/paymentForm';
import {RepeatingBillEditorScreen} from '../screens/RepeatingBillEditorScreen/RepeatingBillEditorScreen';
import {RepeatingBillsScreen} from '../screens/RepeatingBillsScreen/RepeatingBillsScreen';
import type {PaymentTarget} from '../utils/bills';
import {formScreenOptions, RootStack} from './rootStack';

export interface PaymentEditorParams {
  target: PaymentTarget;
  prefill?: PaymentFormValues;
  /** The id of the refused payment that the form corrects. */
  postingId?: string;
}

export type BillParamList = {
  BillList: {type: BillType; isClosed: boolean};
  Customers: undefined;
  Customer: {name: string};
  PaymentEditor: PaymentEditorParams;
  RepeatingBills: undefined;
  RepeatingBillEditor: {bill: RepeatingBill};
};

export const billScreens = (
  <RootStack.Group>
    <RootStack.Screen name="BillList" component={BillListScreen} />
    <RootStack.Screen name="Customers" component={CustomersScreen} />
    <RootStack.Screen name="Customer" component={CustomerScreen} />
    <RootStack.Screen
      name="PaymentEditor"
      component={PaymentEditorScreen}
      options={formScreenOptions}
    />
    <RootStack.Screen name="RepeatingBills" component={RepeatingBillsScreen} />
    <RootStack.Screen
      name="RepeatingBillEditor"
      component={RepeatingBillEditorScreen}
      options={formScreenOptions}
    />
  </RootStack.Group>
);
