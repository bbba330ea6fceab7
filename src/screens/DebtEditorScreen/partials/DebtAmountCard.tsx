import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {AccountChips} from '../../../components/organisms/AccountChips';
import {AmountCard} from '../../../components/organisms/AmountCard';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';
import {getAccountDirection} from '../../../utils/loanPairs';
import {movesAccount} from '../debtForm';
import type {DebtEditor} from '../useDebtEditor';

interface DebtAmountCardProps {
  editor: DebtEditor;
  autoFocus?: boolean;
  /** Goes between the amount and the accounts. */
  children?: ReactNode;
}

export function DebtAmountCard({
  editor,
  autoFocus,
  children,
}: DebtAmountCardProps): ReactElement {
  const {t} = useTranslation('posting');
  const navigation = useNavigation();
  const {canManage} = useCurrentSpace();
  const {type, form, values, accounts, account} = editor;
  const direction = getAccountDirection(type, values.kind === 'lend');
  return (
    <AmountCard control={form.control} name="amount" autoFocus={autoFocus}>
      {children}
      {movesAccount(values) ? (
        <AccountChips
          label={t(direction === 'out' ? 'paidFrom' : 'receivedIn')}
          accounts={accounts}
          selectedId={account?.id ?? null}
          error={account ? undefined : form.formState.errors.accountId?.message}
          onSelect={accountId => form.setValue('accountId', accountId)}
          onAddAccount={
            canManage ? () => navigation.navigate('AccountEditor') : undefined
          }
        />
      ) : null}
    </AmountCard>
  );
}
