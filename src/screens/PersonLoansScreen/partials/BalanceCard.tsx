import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {LoanPair} from '../../../api/generated';
import {Amount} from '../../../components/atoms/Amount';
import {Badge} from '../../../components/atoms/Badge';
import {Button} from '../../../components/atoms/Button';
import {Card} from '../../../components/atoms/Card';
import {Column} from '../../../components/atoms/Column';
import {Divider} from '../../../components/atoms/Divider';
import {ProgressBar} from '../../../components/atoms/ProgressBar';
import {Row} from '../../../components/atoms/Row';
import {Text} from '../../../components/atoms/Text';
import {AvatarPair} from '../../../components/molecules/AvatarPair';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';
import {
  findNextDueDate,
  listOpenDebts,
  type Debt,
} from '../../../utils/loanPairs';
import {describeDebt, describeDueDate} from '../../../utils/loanWording';
import {formatCentavos} from '../../../utils/money';
import {mapHeadline} from '../mappers';

const AVATAR_SIZE = 64;

function DebtProgress({debt}: {debt: Debt}): ReactElement {
  const {t} = useTranslation('loans');
  const paidCentavos = debt.principalCentavos - debt.outstandingCentavos;
  return (
    <Column gap="xs">
      <ProgressBar
        value={paidCentavos}
        max={debt.principalCentavos}
        color="positive"
        label={t('person.progress')}
      />
      <Row justify="space-between" gap="sm" wrap>
        <Text variant="caption" color="textMuted">
          {t('person.paidBack', {amount: formatCentavos(paidCentavos)})}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('person.ofPrincipal', {
            amount: formatCentavos(debt.principalCentavos),
          })}
        </Text>
      </Row>
    </Column>
  );
}

interface BalanceCardProps {
  pair: LoanPair;
  onRecordRepayment: (debt: Debt) => void;
}

/** The net balance. Opposite debts follow separately, each with its own repayment button. */
export function BalanceCard({
  pair,
  onRecordRepayment,
}: BalanceCardProps): ReactElement {
  const {t} = useTranslation('loans');
  const {space, today} = useCurrentSpace();
  const headline = mapHeadline(pair, space);
  const debts = listOpenDebts(pair);
  const dueDate = findNextDueDate(pair);
  const dueStatus = describeDueDate(dueDate, today);
  return (
    <Card gap="lg">
      <Column align="center" gap="xs">
        <AvatarPair
          first={pair.person}
          second={pair.otherPerson}
          size={AVATAR_SIZE}
        />
        <Text variant="caption" color="textMuted" align="center">
          {headline.label}
        </Text>
        <Amount
          size="hero"
          centavos={headline.amountCentavos}
          testID="loan-balance"
        />
        {dueDate ? (
          <Row>
            <Badge
              label={dueStatus.label}
              tone={dueStatus.isOverdue ? 'negative' : 'brand'}
            />
          </Row>
        ) : null}
      </Column>
      {debts.length === 1 ? <DebtProgress debt={debts[0]} /> : null}
      {debts.length > 1
        ? debts.map(debt => (
            <Column key={String(debt.lender?.id)} gap="md">
              <Divider />
              <Row gap="md">
                <Text fill variant="bodyStrong">
                  {describeDebt(debt, space)}
                </Text>
                <Amount centavos={debt.outstandingCentavos} />
              </Row>
              <DebtProgress debt={debt} />
              {debt.canRecordRepayment ? (
                <Button
                  size="small"
                  variant="secondary"
                  label={t('person.recordRepayment')}
                  accessibilityLabel={t('person.recordRepaymentOf', {
                    debt: describeDebt(debt, space),
                  })}
                  onPress={() => onRecordRepayment(debt)}
                />
              ) : null}
            </Column>
          ))
        : null}
    </Card>
  );
}
