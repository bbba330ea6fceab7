import type {ReactElement, ReactNode} from 'react';
import {useController, useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import type {Account} from '../../api/generated';
import {SwitchRow} from '../molecules/SwitchRow';
import {AmountCard} from './AmountCard';

interface StatedBalanceCardProps {
  kind: Account['kind'];
  onNext?: () => void;
  children?: ReactNode;
}

/** Asks what an account holds or a card owes, for the enclosing FormProvider. */
export function StatedBalanceCard({
  kind,
  onNext,
  children,
}: StatedBalanceCardProps): ReactElement {
  const {t} = useTranslation('accounts');
  const {control} = useFormContext<{balance: string; isInCredit: boolean}>();
  const {field: isInCredit} = useController({control, name: 'isInCredit'});
  const cardLabel = t(
    isInCredit.value ? 'form.amountInCredit' : 'form.amountOwed',
  );
  return (
    <AmountCard
      control={control}
      name="balance"
      label={kind === 'credit' ? cardLabel : t('form.actualBalance')}
      autoFocus
      onNext={onNext}>
      {children}
      {kind === 'credit' ? (
        <SwitchRow
          title={t('form.isInCredit')}
          subtitle={t('form.isInCreditHint')}
          value={isInCredit.value}
          onChange={isInCredit.onChange}
        />
      ) : null}
    </AmountCard>
  );
}
