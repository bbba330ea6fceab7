import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Text} from '../../components/atoms/Text';
import {Banner} from '../../components/molecules/Banner';
import {ListCard} from '../../components/molecules/ListCard';
import {MonthStepper} from '../../components/molecules/MonthStepper';
import {AccountChips} from '../../components/organisms/AccountChips';
import {AmountCard} from '../../components/organisms/AmountCard';
import {FormDateField} from '../../components/organisms/FormDateField';
import {PostingFooter} from '../../components/organisms/PostingFooter';
import {StackScreen} from '../../components/templates/StackScreen';
import {useAccounts} from '../../hooks/useAccounts';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import type {RootScreenProps} from '../../navigation/rootStack';
import {getMonth} from '../../utils/dates';
import {formatCentavos} from '../../utils/money';
import {PartnerList} from './partials/PartnerList';
import {RemainderCard} from './partials/RemainderCard';
import {useProfitShareEditorScreen} from './useProfitShareEditorScreen';

export function ProfitShareEditorScreen({
  route,
  navigation,
}: RootScreenProps<'ProfitShareEditor'>): ReactElement {
  const {t} = useTranslation(['profitShare', 'pay']);
  const {spaceId, today} = useCurrentSpace();
  const {accounts} = useAccounts(spaceId);
  const model = useProfitShareEditorScreen(route.params);
  const {form, preview, undistributedCentavos, splitProblem, warning} = model;
  const {control} = form;
  const {field: month} = useController({control, name: 'month'});
  const {field: account, fieldState} = useController({
    control,
    name: 'accountId',
  });
  return (
    <StackScreen
      title={t('newShare')}
      dismissIcon="close"
      footer={
        <>
          {splitProblem ? (
            <Banner tone="warning" message={splitProblem} />
          ) : null}
          <PostingFooter
            posting={model.posting}
            label={t('editor.confirm')}
            onPress={model.saveShare}
          />
        </>
      }>
      <MonthStepper
        month={month.value}
        maxMonth={getMonth(today)}
        onChange={month.onChange}
      />
      <AmountCard control={control} name="amount" label={t('editor.amount')}>
        {undistributedCentavos === undefined ? null : (
          <Text variant="caption" color="textMuted">
            {t('editor.available', {
              amount: formatCentavos(undistributedCentavos),
            })}
          </Text>
        )}
        <AccountChips
          label={t('pay:payFrom')}
          accounts={accounts}
          selectedId={account.value}
          error={fieldState.error?.message}
          onSelect={account.onChange}
          onAddAccount={() => navigation.navigate('AccountEditor')}
        />
      </AmountCard>
      {warning ? <Banner tone="warning" message={warning} /> : null}
      <PartnerList form={form} payoutsCentavos={preview?.payoutsCentavos} />
      {preview ? <RemainderCard preview={preview} /> : null}
      {model.previewError && !preview ? (
        <Banner message={t('editor.previewFailed')} />
      ) : null}
      <ListCard>
        <FormDateField
          control={control}
          name="date"
          label={t('pay:datePaid')}
          today={today}
          maxDate={today}
        />
      </ListCard>
    </StackScreen>
  );
}
