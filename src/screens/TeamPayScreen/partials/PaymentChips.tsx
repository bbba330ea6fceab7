import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Chip} from '../../../components/atoms/Chip';
import {Column} from '../../../components/atoms/Column';
import {FieldError} from '../../../components/atoms/FieldError';
import {ChipRow} from '../../../components/molecules/ChipRow';
import {OptionSheet} from '../../../components/organisms/OptionSheet';
import {toAccountOption} from '../../../components/organisms/toAccountOption';
import {useAccounts} from '../../../hooks/useAccounts';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';
import {ACCOUNT_ICONS} from '../../../utils/accounts';
import {
  formatDateWithDay,
  formatRelativeDate,
  type CalendarDate,
} from '../../../utils/dates';
import type {PayDayForm} from '../usePayDayCard';

interface PaymentChipsProps {
  control: PayDayForm['control'];
  payDate: CalendarDate;
  /** False when the deduction takes the whole pay. */
  needsAccount: boolean;
}

/** The paying account and, for a late pay day, the date on which it was paid. */
export function PaymentChips({
  control,
  payDate,
  needsAccount,
}: PaymentChipsProps): ReactElement {
  const {t} = useTranslation('pay');
  const navigation = useNavigation();
  const {spaceId, today} = useCurrentSpace();
  const {accounts} = useAccounts(spaceId);
  const {field: accountField, fieldState} = useController({
    control,
    name: 'accountId',
  });
  const {field: dateField} = useController({control, name: 'date'});
  const [openSheet, setOpenSheet] = useState<'account' | 'date' | null>(null);
  const account = accounts.find(({id}) => id === accountField.value);
  const closeSheet = (): void => setOpenSheet(null);

  function chooseAccount(): void {
    if (accounts.length > 0) {
      setOpenSheet('account');
    } else {
      navigation.navigate('AccountEditor');
    }
  }

  return (
    <Column>
      <ChipRow wrap>
        {needsAccount ? (
          <Chip
            label={
              account
                ? t('card.fromAccount', {name: account.name})
                : t('card.chooseAccount')
            }
            icon={account && ACCOUNT_ICONS[account.kind]}
            trailingIcon="chevron-down"
            onPress={chooseAccount}
          />
        ) : null}
        {payDate < today ? (
          <Chip
            label={formatRelativeDate(dateField.value, today)}
            accessibilityLabel={`${t('datePaid')}: ${formatRelativeDate(dateField.value, today)}`}
            icon="calendar-blank-outline"
            trailingIcon="chevron-down"
            onPress={() => setOpenSheet('date')}
          />
        ) : null}
      </ChipRow>
      <FieldError message={fieldState.error?.message} />
      <OptionSheet
        visible={openSheet === 'account'}
        title={t('payFrom')}
        options={accounts.map(toAccountOption)}
        value={account?.id}
        onSelect={accountField.onChange}
        onClose={closeSheet}
      />
      <OptionSheet
        visible={openSheet === 'date'}
        title={t('datePaid')}
        options={[today, payDate].map(date => ({
          value: date,
          label: formatDateWithDay(date, today),
        }))}
        value={dateField.value}
        onSelect={dateField.onChange}
        onClose={closeSheet}
      />
    </Column>
  );
}
