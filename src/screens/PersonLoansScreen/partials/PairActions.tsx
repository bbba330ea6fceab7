import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {LoanPair} from '../../../api/generated';
import {Button} from '../../../components/atoms/Button';
import {Row} from '../../../components/atoms/Row';
import {Text} from '../../../components/atoms/Text';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';
import {listDebts, listOpenDebts, type Debt} from '../../../utils/loanPairs';
import {OffsetButton} from './OffsetButton';

interface PairActionsProps {
  pair: LoanPair;
  hasPendingEntries: boolean;
  onRecordRepayment: (debt: Debt) => void;
  onAddLoan: (debt: Debt) => void;
}

export function PairActions({
  pair,
  hasPendingEntries,
  onRecordRepayment,
  onAddLoan,
}: PairActionsProps): ReactElement {
  const {t} = useTranslation('loans');
  const {space, canAdd, canManage} = useCurrentSpace();
  const [debt] = listDebts(pair);
  // With two open debts, the balance card has a button for each.
  const canRepay = listOpenDebts(pair).length === 1 && debt.canRecordRepayment;
  const isParty = [pair.person.id, pair.otherPerson?.id].includes(
    space.personId,
  );
  const canLend = canManage || (canAdd && (!pair.otherPerson || isParty));
  const blockedDebt = canAdd
    ? listOpenDebts(pair).find(({canRecordRepayment}) => !canRecordRepayment)
    : undefined;
  const moreLabel = t(debt.borrower ? 'person.lendMore' : 'person.borrowMore');
  return (
    <>
      {blockedDebt?.lender ? (
        <Text variant="caption" color="textMuted" align="center">
          {t('person.lenderRecords', {name: blockedDebt.lender.name})}
        </Text>
      ) : null}
      {pair.canOffset ? (
        <OffsetButton pair={pair} disabled={hasPendingEntries} />
      ) : null}
      {canRepay || canLend ? (
        <Row gap="md">
          {canRepay ? (
            <Button
              fill
              label={t('person.recordRepayment')}
              onPress={() => onRecordRepayment(debt)}
            />
          ) : null}
          {canLend ? (
            <Button
              fill={!canRepay}
              variant="secondary"
              label={canRepay ? moreLabel : t('newLoan')}
              onPress={() => onAddLoan(debt)}
            />
          ) : null}
        </Row>
      ) : null}
    </>
  );
}
