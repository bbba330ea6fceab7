import type {Space} from '../api/generated';
import type {IconName} from '../components/atoms/Icon';
import {i18n} from '../i18n/i18n';

const PURPOSE_ICONS: Record<NonNullable<Space['purpose']>, IconName> = {
  business: 'storefront-outline',
  family: 'home-heart',
  friends: 'account-group-outline',
  savings_club: 'piggy-bank-outline',
};

export function getSpaceIcon({purpose}: Pick<Space, 'purpose'>): IconName {
  return purpose ? PURPOSE_ICONS[purpose] : 'account-outline';
}

export function getSpaceName({
  kind,
  name,
}: Pick<Space, 'kind' | 'name'>): string {
  return kind === 'personal' ? i18n.t('navigation:spaces.personal') : name;
}
