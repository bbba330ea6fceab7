import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {LoanItem, LoanPair} from '../../../api/generated';
import {Amount} from '../../../components/atoms/Amount';
import {Text} from '../../../components/atoms/Text';
import {ListCard} from '../../../components/molecules/ListCard';
import {ListRow} from '../../../components/molecules/ListRow';
import {SectionHeader} from '../../../components/molecules/SectionHeader';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';
import {describeDebt, describeDueDate} from '../../../utils/loanWording';
import {formatCentavos} from '../../../utils/money';
import {hasBothDirections} from '../mappers';

interface OpenLoansProps {
  pair: LoanPair;
  loans: LoanItem[];
  onPressLoan: (loan: LoanItem) => void;
}

export function OpenLoans({
  pair,
  loans,
  onPressLoan,
}: OpenLoansProps): ReactElement | null {
  const {t} = useTranslation('loans');
  const {space, today} = useCurrentSpace();
  if (loans.length === 0) {
    return null;
  }
  const hiddenCount =
    pair.personDebt.openLoanCount + pair.otherDebt.openLoanCount - loans.length;
  const namesDebt = hasBothDirections(loans);
  return (
    <>
      <SectionHeader title={t('person.openLoans')} />
      <ListCard>
        {loans.map(loan => {
          const {entry, outstandingCentavos} = loan;
          const {label, isOverdue} = describeDueDate(entry.dueDate, today);
          return (
            <ListRow
              key={entry.id}
              icon={
                entry.dueDate ? 'calendar-clock-outline' : 'hand-coin-outline'
              }
              iconTone={isOverdue ? 'negative' : 'brand'}
              title={entry.note}
              subtitle={
                namesDebt ? `${describeDebt(entry, space)} · ${label}` : label
              }
              subtitleColor={isOverdue ? 'negative' : 'textMuted'}
              trailing={
                <>
                  <Amount centavos={outstandingCentavos} />
                  {outstandingCentavos < entry.amountCentavos ? (
                    <Text variant="caption" color="textMuted" align="right">
                      {t('person.ofPrincipal', {
                        amount: formatCentavos(entry.amountCentavos),
                      })}
                    </Text>
                  ) : null}
                </>
              }
              onPress={() => onPressLoan(loan)}
            />
          );
        })}
      </ListCard>
      {hiddenCount > 0 ? (
        <Text variant="caption" color="textMuted">
          {t('person.hiddenLoanCount', {count: hiddenCount})}
        </Text>
      ) : null}
    </>
  );
}
