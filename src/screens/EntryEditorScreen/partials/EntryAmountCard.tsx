import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Controller, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Text} from '../../../components/atoms/Text';
import {AccountChips} from '../../../components/organisms/AccountChips';
import {AmountCard} from '../../../components/organisms/AmountCard';
import {PaymentField} from '../../../components/organisms/PaymentField';
import {useAccounts} from '../../../hooks/useAccounts';
import {useCoverOptions} from '../../../hooks/useCoverOptions';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';
import {parseAmountOrZero} from '../../../utils/parseAmount';
import {getPaymentDirection, isBetweenAccounts} from '../entryForm';
import type {EntryForm} from '../useEntryEditorScreen';

interface EntryAmountCardProps {
  form: EntryForm;
  autoFocus: boolean;
}

/** The amount, and the accounts that it leaves or enters. */
export function EntryAmountCard({
  form,
  autoFocus,
}: EntryAmountCardProps): ReactElement {
  const {t} = useTranslation('entryEditor');
  const navigation = useNavigation();
  const {spaceId, canManage} = useCurrentSpace();
  const {accounts} = useAccounts(spaceId);
  const {control} = form;
  const [type, transferKind, amount] = useWatch({
    control,
    name: ['type', 'transferKind', 'amount'],
  });
  const direction = getPaymentDirection({type, transferKind});
  const cover = useCoverOptions(direction);
  const isTransfer = type === 'transfer';

  return (
    <AmountCard
      control={control}
      name="amount"
      autoFocus={autoFocus}
      onNext={() => form.setFocus('note')}>
      {type === 'bill' || type === 'receivable' ? (
        <Text variant="caption" color="textMuted">
          {t(`types.${type}.hint`)}
        </Text>
      ) : (
        <PaymentField
          control={control}
          name="payment"
          label={
            isTransfer
              ? t(direction === 'out' ? 'transfer.from' : 'transfer.to')
              : undefined
          }
          accounts={accounts}
          amountCentavos={parseAmountOrZero(amount)}
          direction={direction}
          cover={isTransfer ? undefined : cover}
          onAddAccount={
            canManage ? () => navigation.navigate('AccountEditor') : undefined
          }
        />
      )}
      {isBetweenAccounts({type, transferKind}) && accounts.length > 0 ? (
        <Controller
          control={control}
          name="destinationId"
          render={({field, fieldState}) => (
            <AccountChips
              label={t('transfer.to')}
              accounts={accounts}
              selectedId={field.value}
              onSelect={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      ) : null}
      {isTransfer && transferKind !== 'between' ? (
        <Text variant="caption" color="textMuted">
          {t(`transfer.${transferKind}.hint`)}
        </Text>
      ) : null}
    </AmountCard>
  );
}
