import type {ReactElement} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import type {FormFieldProps} from '../../hooks/useTextController';
import {formatCentavosForInput} from '../../utils/money';
import {createPayment, type Payment} from '../../utils/payment';
import {Column} from '../atoms/Column';
import {FieldHeader} from '../molecules/FieldHeader';
import {AccountChips, type AccountChipsProps} from './AccountChips';
import {SplitLines, type SplitLinesProps} from './SplitLines';

interface PaymentFieldProps
  extends
    Pick<AccountChipsProps, 'onAddAccount'>,
    Pick<
      SplitLinesProps,
      'accounts' | 'amountCentavos' | 'direction' | 'cover'
    > {
  /** Defaults to "Paid from" or "Received in". */
  label?: string;
}

/** Edits a `Payment` inside an AmountCard: one account, or split lines. */
export function PaymentField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  onAddAccount,
  ...splitProps
}: FormFieldProps<Values, Output> & PaymentFieldProps): ReactElement {
  const {t} = useTranslation('posting');
  const {field, fieldState} = useController({control, name});
  const payment: Payment = field.value;
  const {accounts, amountCentavos, direction, cover} = splitProps;
  const visibleLabel =
    label ?? t(direction === 'out' ? 'paidFrom' : 'receivedIn');

  function changePayment(nextPayment: Payment): void {
    field.onChange(nextPayment);
    // Marks the field as touched, since chips have no blur event.
    field.onBlur();
  }

  function startSplit(): void {
    const accountId = payment.accountId ?? accounts[0]?.id;
    const amount =
      amountCentavos > 0 ? formatCentavosForInput(amountCentavos) : '';
    const otherAccount = accounts.find(({id}) => id !== accountId);
    const otherLines = otherAccount
      ? [{accountId: otherAccount.id, amount: ''}]
      : [];
    Keyboard.dismiss();
    changePayment({
      ...payment,
      splitLines: [{accountId, amount}, ...otherLines],
    });
  }

  if (payment.splitLines.length === 0) {
    const canSplit = accounts.length > (cover ? 0 : 1);
    return (
      <AccountChips
        label={visibleLabel}
        accounts={accounts}
        selectedId={payment.accountId}
        onSelect={accountId => changePayment(createPayment(accountId))}
        action={
          canSplit ? {label: t('split.start'), onPress: startSplit} : undefined
        }
        onAddAccount={onAddAccount}
        error={fieldState.error?.message}
      />
    );
  }
  return (
    <Column gap="sm">
      <FieldHeader
        label={visibleLabel}
        action={{
          label: t('split.end'),
          onPress: () => changePayment(createPayment(payment.accountId)),
        }}
      />
      <SplitLines
        {...splitProps}
        lines={payment.splitLines}
        onChange={splitLines => changePayment({...payment, splitLines})}
        isSaveBlocked={fieldState.invalid}
        firstInputRef={field.ref}
      />
    </Column>
  );
}
