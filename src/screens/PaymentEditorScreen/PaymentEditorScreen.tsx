import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Amount} from '../../components/atoms/Amount';
import {Avatar} from '../../components/atoms/Avatar';
import type {IconName} from '../../components/atoms/Icon';
import {IconTile} from '../../components/atoms/IconTile';
import {Text} from '../../components/atoms/Text';
import {Banner} from '../../components/molecules/Banner';
import {FormTextFieldRow} from '../../components/molecules/FormTextFieldRow';
import {ListCard} from '../../components/molecules/ListCard';
import {ListRow} from '../../components/molecules/ListRow';
import {AmountCard} from '../../components/organisms/AmountCard';
import {FormDateField} from '../../components/organisms/FormDateField';
import {PaymentField} from '../../components/organisms/PaymentField';
import {PostingFooter} from '../../components/organisms/PostingFooter';
import {StackScreen} from '../../components/templates/StackScreen';
import {useAccounts} from '../../hooks/useAccounts';
import {useCoverOptions} from '../../hooks/useCoverOptions';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import type {RootScreenProps} from '../../navigation/rootStack';
import type {PaymentTarget} from '../../utils/bills';
import {ENTRY_TYPE_ICONS} from '../../utils/entryTypes';
import {formatCentavos} from '../../utils/money';
import {parseAmountOrZero} from '../../utils/parseAmount';
import {getLatestEntryDate} from '../EntryEditorScreen/entryForm';
import {PAYMENT_DIRECTIONS} from './paymentForm';
import {usePaymentEditorScreen} from './usePaymentEditorScreen';

function TargetCard({
  type,
  billId,
  note,
  counterparty,
  category,
  unpaidCentavos,
}: PaymentTarget): ReactElement {
  const {t} = useTranslation('bills');
  const name = counterparty ?? '';
  const icon = (category?.icon as IconName) ?? ENTRY_TYPE_ICONS[type];
  return (
    <ListCard>
      <ListRow
        leading={billId ? <IconTile icon={icon} /> : <Avatar name={name} />}
        title={billId ? note : name}
        subtitle={billId ? name : t('payment.oldestFirst')}
        trailing={
          <>
            <Amount centavos={unpaidCentavos} />
            <Text variant="caption" color="textMuted">
              {t('payment.unpaid')}
            </Text>
          </>
        }
      />
    </ListCard>
  );
}

export function PaymentEditorScreen({
  route: {params},
  navigation,
}: RootScreenProps<'PaymentEditor'>): ReactElement {
  const {t} = useTranslation(['bills', 'entryEditor']);
  const {spaceId, canManage, today} = useCurrentSpace();
  const {accounts} = useAccounts(spaceId);
  const {form, unpaidCentavos, posting, savePayment} =
    usePaymentEditorScreen(params);
  const {control} = form;
  const amountCentavos = parseAmountOrZero(useWatch({control, name: 'amount'}));
  const remainingCentavos = unpaidCentavos - amountCentavos;
  const direction = PAYMENT_DIRECTIONS[params.target.type];
  const cover = useCoverOptions(direction);
  return (
    <StackScreen
      title={t('payment.record')}
      dismissIcon="close"
      footer={
        <PostingFooter
          posting={posting}
          label={t('payment.save')}
          onPress={savePayment}
        />
      }>
      <TargetCard {...params.target} unpaidCentavos={unpaidCentavos} />
      <AmountCard control={control} name="amount">
        <PaymentField
          control={control}
          name="payment"
          accounts={accounts}
          amountCentavos={amountCentavos}
          direction={direction}
          cover={cover}
          onAddAccount={
            canManage ? () => navigation.navigate('AccountEditor') : undefined
          }
        />
      </AmountCard>
      {amountCentavos > 0 && remainingCentavos >= 0 ? (
        <Banner
          tone={remainingCentavos === 0 ? 'positive' : 'brand'}
          message={
            remainingCentavos === 0
              ? t('payment.paysInFull')
              : t('payment.leaves', {amount: formatCentavos(remainingCentavos)})
          }
        />
      ) : null}
      <ListCard>
        <FormDateField
          control={control}
          name="date"
          label={t('entryEditor:date')}
          today={today}
          maxDate={getLatestEntryDate(today)}
        />
        <FormTextFieldRow
          control={control}
          name="note"
          icon="text"
          label={t('entryEditor:note')}
          placeholder={t('payment.notePlaceholder')}
          autoComplete="off"
          returnKeyType="done"
        />
      </ListCard>
    </StackScreen>
  );
}
