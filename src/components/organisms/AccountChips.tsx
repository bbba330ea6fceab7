import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Account} from '../../api/generated';
import {ACCOUNT_ICONS} from '../../utils/accounts';
import type {ButtonProps} from '../atoms/Button';
import {Chip} from '../atoms/Chip';
import {Column} from '../atoms/Column';
import {FieldError} from '../atoms/FieldError';
import {Text} from '../atoms/Text';
import {ChipRow} from '../molecules/ChipRow';
import {FieldHeader} from '../molecules/FieldHeader';

export interface AccountChipsProps {
  label: string;
  accounts: Account[];
  selectedId: string | null;
  onSelect: (accountId: string) => void;
  /** A text button beside the label. */
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
  /** Offered while there is no account. Omit it for a role that cannot add one. */
  onAddAccount?: () => void;
  error?: string;
}

/** The choice of one account, inside an AmountCard. */
export function AccountChips({
  label,
  accounts,
  selectedId,
  onSelect,
  action,
  onAddAccount,
  error,
}: AccountChipsProps): ReactElement {
  const {t} = useTranslation('posting');
  const isEmpty = accounts.length === 0;
  return (
    <Column gap="sm">
      <FieldHeader label={label} action={action} />
      <ChipRow bleed="xl" label={label}>
        {accounts.map(({id, name, kind}) => (
          <Chip
            key={id}
            label={name}
            icon={ACCOUNT_ICONS[kind]}
            selected={id === selectedId}
            onPress={() => onSelect(id)}
          />
        ))}
        {isEmpty && onAddAccount ? (
          <Chip icon="plus" label={t('addAccount')} onPress={onAddAccount} />
        ) : null}
      </ChipRow>
      {isEmpty && !onAddAccount ? (
        <Text variant="caption">{t('noAccounts')}</Text>
      ) : null}
      <FieldError message={error} />
    </Column>
  );
}
