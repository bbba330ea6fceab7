import {ExportAllScreen} from '../screens/ExportAllScreen/ExportAllScreen';
import {SpendingLimitsScreen} from '../screens/SpendingLimitsScreen/SpendingLimitsScreen';
import {RootStack} from './rootStack';

export type ReportParamList = {
  SpendingLimits: undefined;
  ExportAll: undefined;
};

export const reportScreens = (
  <RootStack.Group>
    <RootStack.Screen name="SpendingLimits" component={SpendingLimitsScreen} />
    <RootStack.Screen name="ExportAll" component={ExportAllScreen} />
  </RootStack.Group>
);
