import type {ComponentType} from 'react';

import type {IconName} from '../components/atoms/Icon';
import {BillsScreen} from '../screens/BillsScreen/BillsScreen';
import {HomeScreen} from '../screens/HomeScreen/HomeScreen';
import {LoansScreen} from '../screens/LoansScreen/LoansScreen';
import {ReportsScreen} from '../screens/ReportsScreen/ReportsScreen';
import type {TabParamList} from './rootStack';

export interface TabDefinition {
  name: keyof TabParamList;
  /** A key under `tabs` in navigation.json. */
  labelKey: 'home' | 'bills' | 'loans' | 'reports';
  icon: IconName;
  component: ComponentType;
}

/** The tabs from left to right. */
export const tabs: TabDefinition[] = [
  {name: 'Home', labelKey: 'home', icon: 'home-variant', component: HomeScreen},
  {
    name: 'Bills',
    labelKey: 'bills',
    icon: 'receipt-text-outline',
    component: BillsScreen,
  },
  {
    name: 'Loans',
    labelKey: 'loans',
    icon: 'hand-coin-outline',
    component: LoansScreen,
  },
  {
    name: 'Reports',
    labelKey: 'reports',
    icon: 'chart-donut',
    component: ReportsScreen,
  },
];
