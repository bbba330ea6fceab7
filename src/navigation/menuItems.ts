import type {IconName} from '../components/atoms/Icon';
import type {CurrentSpace} from '../hooks/useCurrentSpace';
import type {resources} from '../i18n/resources';
import type {RootStackParamList} from './rootStack';

type RouteWithoutParams = {
  [Name in keyof RootStackParamList]: undefined extends RootStackParamList[Name]
    ? Name
    : never;
}[keyof RootStackParamList];

export interface MenuItem {
  /** A key under `menu` in navigation.json. */
  labelKey: keyof (typeof resources)['en']['navigation']['menu'];
  icon: IconName;
  route: RouteWithoutParams;
  /** Omitted when every space and role has the item. */
  isAvailable?: (currentSpace: CurrentSpace) => boolean;
}

/** The menu from top to bottom, in the order of the keys in navigation.json. */
export const menuItems: MenuItem[] = [
  {labelKey: 'accounts', icon: 'wallet-outline', route: 'Accounts'},
  {labelKey: 'entries', icon: 'format-list-bulleted', route: 'Entries'},
  {
    labelKey: 'members',
    icon: 'account-multiple-outline',
    route: 'Members',
    isAvailable: ({isGroup}) => isGroup,
  },
  {
    labelKey: 'pay',
    icon: 'calendar-check-outline',
    route: 'TeamPay',
    isAvailable: ({isGroup}) => isGroup,
  },
  {
    labelKey: 'profitShare',
    icon: 'chart-pie-outline',
    route: 'ProfitShares',
    isAvailable: ({isGroup}) => isGroup,
  },
  {
    labelKey: 'savingsClub',
    icon: 'piggy-bank-outline',
    route: 'SavingsClub',
    isAvailable: ({isGroup}) => isGroup,
  },
  {labelKey: 'categories', icon: 'shape-outline', route: 'Categories'},
  {
    labelKey: 'quickActions',
    icon: 'tune-variant',
    route: 'QuickActions',
    isAvailable: ({canAdd}) => canAdd,
  },
  {labelKey: 'exportAll', icon: 'tray-arrow-down', route: 'ExportAll'},
  {labelKey: 'profile', icon: 'account-circle-outline', route: 'Profile'},
];
