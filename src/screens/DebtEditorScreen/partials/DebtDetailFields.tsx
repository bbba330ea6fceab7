import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {FormTextFieldRow} from '../../../components/molecules/FormTextFieldRow';
import {ListCard} from '../../../components/molecules/ListCard';
import {SwitchRow} from '../../../components/molecules/SwitchRow';
import {FormDateField} from '../../../components/organisms/FormDateField';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';
import type {DebtEditor} from '../useDebtEditor';

interface DebtDetailFieldsProps {
  editor: DebtEditor;
  canSkipAccount: boolean;
}

export function DebtDetailFields({
  editor: {type, form, values},
  canSkipAccount,
}: DebtDetailFieldsProps): ReactElement {
  const {t} = useTranslation('loans');
  const {today} = useCurrentSpace();
  const {control} = form;
  const isLoan = type === 'loan';
  return (
    <ListCard>
      <FormTextFieldRow
        control={control}
        name="note"
        icon="text"
        label={t('form.note')}
        placeholder={t('form.notePlaceholder')}
        autoComplete="off"
        returnKeyType="done"
      />
      {isLoan ? (
        <FormDateField
          control={control}
          name="dueDate"
          icon="calendar-clock-outline"
          label={t('form.dueDate')}
          placeholder={t('due.none')}
          today={today}
          minDate={values.date}
          isClearable
        />
      ) : null}
      <FormDateField
        control={control}
        name="date"
        label={t('form.date')}
        today={today}
        maxDate={today}
      />
      {canSkipAccount && values.kind !== 'between' ? (
        <SwitchRow
          icon={isLoan ? 'history' : 'cash-off'}
          title={t(isLoan ? 'form.existingDebt' : 'repayment.noMoney')}
          subtitle={t(
            isLoan ? 'form.existingDebtHint' : 'repayment.noMoneyHint',
          )}
          value={values.skipsAccount}
          onChange={skipsAccount => form.setValue('skipsAccount', skipsAccount)}
        />
      ) : null}
    </ListCard>
  );
}
