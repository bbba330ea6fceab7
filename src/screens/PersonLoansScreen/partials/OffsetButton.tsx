import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {LoanPair} from '../../../api/generated';
import {PostingFooter} from '../../../components/organisms/PostingFooter';
import {useConfirm} from '../../../hooks/useConfirm';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';
import {usePosting} from '../../../hooks/usePosting';
import {getPartyIds, listDebts} from '../../../utils/loanPairs';
import {formatCentavos} from '../../../utils/money';

interface OffsetButtonProps {
  pair: LoanPair;
  /** True while an unsent entry makes the balances uncertain. */
  disabled: boolean;
}

/** Settles the smaller debt against the larger. */
export function OffsetButton({
  pair,
  disabled,
}: OffsetButtonProps): ReactElement {
  const {t} = useTranslation('loans');
  const {spaceId, today} = useCurrentSpace();
  const confirm = useConfirm();
  const posting = usePosting({onSaved: () => posting.startNext()});
  const [{lender, borrower}, {outstandingCentavos: amountCentavos}] =
    listDebts(pair);
  const amount = formatCentavos(amountCentavos);

  async function offsetDebts(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('offset.title', {amount}),
      message: t('offset.message', {amount}),
      confirmLabel: t('offset.confirm'),
    });
    if (!isConfirmed) {
      return;
    }
    const details = {amountCentavos, note: t('offset.note'), date: today};
    await posting.submit({
      entry: {type: 'repayment', ...details, lender, borrower, lines: []},
      buildRequest: fields => ({
        endpoint: 'createLoanOffset',
        args: {
          spaceId,
          debtRequest: {
            ...fields,
            ...details,
            ...getPartyIds({lender, borrower}),
          },
        },
      }),
      savedMessage: t('offset.saved', {amount}),
    });
  }

  return (
    <PostingFooter
      posting={posting}
      icon="scale-balance"
      label={t('offset.action', {amount})}
      disabled={disabled}
      onPress={offsetDebts}
    />
  );
}
