import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Account} from '../../api/generated';
import {getMissingCentavos, type Shortfall} from '../../utils/funds';
import {formatCentavos} from '../../utils/money';
import {Column} from '../atoms/Column';
import {Icon} from '../atoms/Icon';
import {DividedList} from '../molecules/ListCard';
import {ListRow, type ListRowProps} from '../molecules/ListRow';
import {Sheet} from './Sheet';

export type FixFundsChoice = 'account' | 'card' | 'transfer' | 'income';

export interface FixFundsSheetProps {
  visible: boolean;
  shortfall: Shortfall;
  /** The accounts that could pay instead, other than cards; the highest balance first. */
  otherAccounts: Account[];
  cards: Account[];
  canAddAccount: boolean;
  onChoose: (choice: FixFundsChoice) => void;
  onClose: () => void;
}

/** The four ways to cover a shortfall. All are always listed. */
export function FixFundsSheet({
  visible,
  shortfall,
  otherAccounts,
  cards,
  canAddAccount,
  onChoose,
  onClose,
}: FixFundsSheetProps): ReactElement {
  const {t} = useTranslation('posting');
  const figures = {
    account: shortfall.accountName,
    amount: formatCentavos(getMissingCentavos(shortfall)),
    balance: formatCentavos(shortfall.balanceCentavos),
    required: formatCentavos(shortfall.requiredCentavos),
  };
  const [bestAccount] = otherAccounts;

  /** An unavailable choice is plain text, because a disabled row would fade its reason. */
  function getChoiceProps(
    choice: FixFundsChoice,
    accounts: Account[],
  ): Partial<ListRowProps> {
    return accounts.length > 0 || canAddAccount
      ? {onPress: () => onChoose(choice)}
      : {
          iconTone: 'neutral',
          titleColor: 'textMuted',
          trailing: <Icon name="lock-outline" color="textMuted" />,
        };
  }

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t('fixFunds.title', figures)}
      message={t('fixFunds.message', figures)}>
      <Column>
        <DividedList>
          <ListRow
            icon="wallet-outline"
            title={t('fixFunds.account')}
            subtitle={
              bestAccount
                ? t('fixFunds.accountBalance', {
                    account: bestAccount.name,
                    amount: formatCentavos(bestAccount.balanceCentavos),
                  })
                : t(
                    canAddAccount
                      ? 'fixFunds.noAccount'
                      : 'fixFunds.managerOnly',
                  )
            }
            {...getChoiceProps('account', otherAccounts)}
          />
          <ListRow
            icon="credit-card-outline"
            title={t('fixFunds.card')}
            subtitle={
              cards.map(({name}) => name).join(', ') ||
              t(canAddAccount ? 'fixFunds.noCard' : 'fixFunds.managerOnly')
            }
            {...getChoiceProps('card', cards)}
          />
          <ListRow
            icon="swap-horizontal"
            title={t('fixFunds.transfer')}
            subtitle={t('fixFunds.transferHint', figures)}
            onPress={() => onChoose('transfer')}
          />
          <ListRow
            icon="cash-plus"
            iconTone="positive"
            title={t('fixFunds.income')}
            subtitle={t('fixFunds.incomeHint')}
            onPress={() => onChoose('income')}
          />
        </DividedList>
      </Column>
    </Sheet>
  );
}
