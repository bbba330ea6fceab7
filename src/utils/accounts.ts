import type {AccountKind} from '../api/generated';
import type {IconName} from '../components/atoms/Icon';

export const ACCOUNT_ICONS: Record<AccountKind, IconName> = {
  cash: 'cash',
  bank: 'bank-outline',
  ewallet: 'cellphone',
  credit: 'credit-card-outline',
};
