import {useNavigation} from '@react-navigation/native';
import {useEffect, type ReactElement, type ReactNode} from 'react';
import {useController, useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {FormTextFieldRow} from '../../../components/molecules/FormTextFieldRow';
import {ListCard} from '../../../components/molecules/ListCard';
import {AccountChips} from '../../../components/organisms/AccountChips';
import {FormDateField} from '../../../components/organisms/FormDateField';
import {useAccounts} from '../../../hooks/useAccounts';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';
import {useDefaultAccountId} from '../../../hooks/useDefaultAccountId';
import type {PaymentValues} from '../schemas';

export function AccountField({label}: {label: string}): ReactElement {
  const navigation = useNavigation();
  const {spaceId, canManage} = useCurrentSpace();
  const {accounts} = useAccounts(spaceId);
  const defaultAccountId = useDefaultAccountId('transfer');
  const {
    field: {value, onChange},
    fieldState,
  } = useController<PaymentValues, 'accountId'>({name: 'accountId'});

  // The accounts can load, or the first be added, while the form is open.
  useEffect(() => {
    if (!value && defaultAccountId) {
      onChange(defaultAccountId);
    }
  }, [defaultAccountId, onChange, value]);

  return (
    <AccountChips
      label={label}
      accounts={accounts}
      selectedId={value}
      error={fieldState.error?.message}
      onSelect={onChange}
      onAddAccount={
        canManage ? () => navigation.navigate('AccountEditor') : undefined
      }
    />
  );
}

/** `children` are rows above the note and the date. */
export function DetailFields({children}: {children?: ReactNode}): ReactElement {
  const {t} = useTranslation('clubs');
  const {today} = useCurrentSpace();
  const {control} = useFormContext<PaymentValues>();
  return (
    <ListCard>
      {children}
      <FormTextFieldRow
        control={control}
        name="note"
        icon="text"
        label={t('payment.note')}
        autoComplete="off"
        returnKeyType="done"
      />
      <FormDateField
        control={control}
        name="date"
        label={t('payment.date')}
        today={today}
        maxDate={today}
      />
    </ListCard>
  );
}
