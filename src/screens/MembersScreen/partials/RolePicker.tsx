import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Role} from '../../../api/generated';
import {Column} from '../../../components/atoms/Column';
import type {IconName} from '../../../components/atoms/Icon';
import {DividedList} from '../../../components/molecules/ListCard';
import {RadioRow} from '../../../components/molecules/RadioRow';
import {ROLES} from '../mappers';

interface RolePickerProps {
  value: Role;
  onChange: (role: Role) => void;
}

const ROLE_ICONS: Record<Role, IconName> = {
  view: 'eye-outline',
  add: 'pencil-plus-outline',
  manage: 'shield-account-outline',
};

export function RolePicker({value, onChange}: RolePickerProps): ReactElement {
  const {t} = useTranslation('groups');
  return (
    <Column role="radiogroup" aria-label={t('roles.label')}>
      <DividedList>
        {ROLES.map(role => (
          <RadioRow
            key={role}
            icon={ROLE_ICONS[role]}
            title={t(`roles.${role}.name`)}
            subtitle={t(`roles.${role}.description`)}
            selected={role === value}
            onPress={() => onChange(role)}
          />
        ))}
      </DividedList>
    </Column>
  );
}
