import {zodResolver} from '@hookform/resolvers/zod';
import {useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import type {Account} from '../../api/generated';
import {
  getMissingCentavos,
  type FundsMove,
  type Shortfall,
} from '../../utils/funds';
import {formatCentavos, formatCentavosForInput} from '../../utils/money';
import {parseAmountOrZero} from '../../utils/parseAmount';
import {amountSchema} from '../../utils/schemas';
import {Button} from '../atoms/Button';
import {Column} from '../atoms/Column';
import {Banner} from '../molecules/Banner';
import {FormAmountField} from '../molecules/FormAmountField';
import {DividedList} from '../molecules/ListCard';
import {RadioRow} from '../molecules/RadioRow';
import {Sheet} from './Sheet';
import {toAccountOption} from './toAccountOption';

export interface MoveFundsSheetProps {
  visible: boolean;
  title: string;
  shortfall: Shortfall;
  /** Not empty. The first is preselected. */
  candidates: Account[];
  /** False when the form has one account, which then pays the whole amount. */
  canSplit: boolean;
  onConfirm: (move: FundsMove) => void;
  onClose: () => void;
}

/** The Fix Funds sub-entry that assigns a shortfall to another account or a card. */
export function MoveFundsSheet({
  visible,
  title,
  shortfall,
  candidates,
  canSplit,
  onConfirm,
  onClose,
}: MoveFundsSheetProps): ReactElement {
  const {t} = useTranslation('posting');
  const {requiredCentavos} = shortfall;
  const [selectedId, setSelectedId] = useState<string>();
  const target = candidates.find(({id}) => id === selectedId) ?? candidates[0];
  const suggestedCentavos = canSplit
    ? Math.min(getMissingCentavos(shortfall), requiredCentavos)
    : requiredCentavos;
  const {control, handleSubmit, watch} = useForm({
    defaultValues: {amount: formatCentavosForInput(suggestedCentavos)},
    resolver: zodResolver(
      z.object({
        amount: amountSchema.refine(
          centavos => centavos <= requiredCentavos,
          t('fixFunds.movedTooLarge', {
            amount: formatCentavos(requiredCentavos),
          }),
        ),
      }),
    ),
  });
  const remainderCentavos =
    requiredCentavos - parseAmountOrZero(watch('amount'));
  const confirmMove = handleSubmit(({amount}) =>
    onConfirm({
      fromAccountId: shortfall.accountId,
      toAccountId: target.id,
      amountCentavos: amount,
    }),
  );

  return (
    <Sheet
      visible={visible}
      title={title}
      onClose={onClose}
      footer={
        <Button
          label={t('fixFunds.useAccount', {account: target.name})}
          onPress={confirmMove}
        />
      }>
      <Column role="radiogroup" aria-label={title}>
        <DividedList>
          {candidates
            .map(toAccountOption)
            .map(({value, label, ...rowProps}) => (
              <RadioRow
                key={value}
                {...rowProps}
                title={label}
                selected={value === target.id}
                onPress={() => setSelectedId(value)}
              />
            ))}
        </DividedList>
      </Column>
      {canSplit ? (
        <FormAmountField
          control={control}
          name="amount"
          label={t('fixFunds.movedAmount', {account: target.name})}
        />
      ) : null}
      <Banner
        message={
          remainderCentavos > 0
            ? t('fixFunds.remainder', {
                account: shortfall.accountName,
                amount: formatCentavos(remainderCentavos),
              })
            : t('fixFunds.wholeAmount', {
                account: target.name,
                amount: formatCentavos(requiredCentavos),
              })
        }
      />
    </Sheet>
  );
}
