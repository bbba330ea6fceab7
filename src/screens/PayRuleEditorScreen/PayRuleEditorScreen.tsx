import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/atoms/Button';
import {Text} from '../../components/atoms/Text';
import {AMOUNT_INPUT_PROPS} from '../../components/molecules/amountInputProps';
import {FormTextFieldRow} from '../../components/molecules/FormTextFieldRow';
import {ListCard} from '../../components/molecules/ListCard';
import {SegmentedControl} from '../../components/molecules/SegmentedControl';
import {SubmitButton} from '../../components/molecules/SubmitButton';
import {FormDateField} from '../../components/organisms/FormDateField';
import {OptionField} from '../../components/organisms/OptionField';
import {StackScreen} from '../../components/templates/StackScreen';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import type {RootScreenProps} from '../../navigation/rootStack';
import {PayDatesCard} from './partials/PayDatesCard';
import {PayeeField} from './partials/PayeeField';
import {usePayRuleEditorScreen} from './usePayRuleEditorScreen';

const PAY_TYPES = ['fixed', 'sales_share'] as const;
const FREQUENCIES = ['weekly', 'semimonthly', 'monthly'] as const;
const VALUE_FIELDS = {
  fixed: {name: 'amount', icon: 'currency-php'},
  sales_share: {name: 'percent', icon: 'percent-outline', placeholder: '0'},
} as const;

export function PayRuleEditorScreen({
  route,
}: RootScreenProps<'PayRuleEditor'>): ReactElement {
  const {t} = useTranslation('pay');
  const {rule} = route.params;
  const {today} = useCurrentSpace();
  const {form, saveRule, endRule, isEnding} = usePayRuleEditorScreen(rule);
  const {control} = form;
  const {field: payType} = useController({control, name: 'payType'});
  const {field: frequency} = useController({control, name: 'frequency'});
  return (
    <StackScreen
      title={
        rule
          ? t('editor.editTitle', {name: rule.person.name})
          : t('editor.newTitle')
      }
      dismissIcon="close"
      footer={
        <SubmitButton
          control={control}
          label={t('editor.save')}
          onPress={saveRule}
        />
      }>
      <SegmentedControl
        label={t('editor.payType')}
        options={PAY_TYPES.map(value => ({
          value,
          label: t(`editor.payTypes.${value}`),
        }))}
        value={payType.value}
        onChange={payType.onChange}
      />
      <ListCard>
        {rule ? null : <PayeeField control={control} />}
        <FormTextFieldRow
          key={payType.value}
          {...AMOUNT_INPUT_PROPS}
          {...VALUE_FIELDS[payType.value]}
          control={control}
          label={t(`editor.valueLabels.${payType.value}`)}
        />
        <OptionField
          icon="repeat"
          label={t('editor.frequency')}
          options={FREQUENCIES.map(value => ({
            value,
            label: t(`editor.frequencies.${value}`),
            subtitle: t(`editor.frequencyHints.${value}`),
          }))}
          value={frequency.value}
          onChange={frequency.onChange}
        />
        <FormDateField
          control={control}
          name="startDate"
          label={t(
            frequency.value === 'semimonthly'
              ? 'editor.startDate'
              : 'editor.firstPayDate',
          )}
          today={today}
        />
      </ListCard>
      <PayDatesCard
        frequency={frequency.value}
        startDate={form.watch('startDate')}
        payRuleId={rule?.id}
      />
      {rule ? (
        <>
          <Text variant="caption" color="textMuted" align="center">
            {t('editor.changeHint')}
          </Text>
          <Button
            variant="danger"
            label={t('end.action')}
            loading={isEnding}
            onPress={endRule}
          />
        </>
      ) : null}
    </StackScreen>
  );
}
