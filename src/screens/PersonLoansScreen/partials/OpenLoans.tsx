import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {LoanItem} from '../../../api/generated';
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
  loans: LoanItem[];
  /** The open loans beyond the server's limit for the list. */
  hiddenCount: number;
  onPressLoan: (loan: LoanItem) => void;
}

export function OpenLoans({
  loans,
  hiddenCount,
  onPressLoan,
}: OpenLoansProps): ReactElement | null {
  const {t} = useTranslation('loans');
  const {space, today} = useCurrentSpace();
  if (loans.length === 0) {
    return null;
  }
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
                namesDebt ? `${label} · ${describeDebt(entry, space)}` : label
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
