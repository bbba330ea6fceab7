import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Person} from '../../../api/generated';
import {Text} from '../../../components/atoms/Text';
import {ListCard} from '../../../components/molecules/ListCard';
import {SubmitButton} from '../../../components/molecules/SubmitButton';
import {SwitchRow} from '../../../components/molecules/SwitchRow';
import {AmountCard} from '../../../components/organisms/AmountCard';
import {FormDateField} from '../../../components/organisms/FormDateField';
import {OptionField} from '../../../components/organisms/OptionField';
import {StackScreen} from '../../../components/templates/StackScreen';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';
import {formatCentavos} from '../../../utils/money';
import {parseAmountOrZero} from '../../../utils/parseAmount';
import {MIN_SLOT_COUNT, setupSchema, type SetupValues} from '../schema';
import {useSetupForm} from '../useSetupForm';
import {SlotList} from './SlotList';

interface SetupFormScreenProps {
  savedPeople: Person[];
  defaultValues: SetupValues;
}

export function SetupFormScreen({
  savedPeople,
  defaultValues,
}: SetupFormScreenProps): ReactElement {
  const {t} = useTranslation('clubs');
  const {today} = useCurrentSpace();
  const {form, submit} = useSetupForm(defaultValues);
  const {control} = form;
  const {amount, frequency, orderMethod, slots} = form.watch();
  const payoutCentavos = parseAmountOrZero(amount) * slots.length;
  const isDrawn = orderMethod === 'drawn';
  return (
    <StackScreen
      title={t('setup.title')}
      dismissIcon="close"
      footer={
        <SubmitButton
          control={control}
          label={t('setup.start')}
          onPress={submit}
        />
      }>
      <AmountCard
        control={control}
        name="amount"
        label={t('setup.contribution')}>
        {payoutCentavos > 0 && slots.length >= MIN_SLOT_COUNT ? (
          <Text color="textMuted">
            {t('setup.summary', {
              total: slots.length,
              amount: formatCentavos(payoutCentavos),
            })}
          </Text>
        ) : null}
      </AmountCard>
      <ListCard>
        <OptionField
          icon="repeat"
          label={t('setup.frequency')}
          options={setupSchema.shape.frequency.options.map(value => ({
            value,
            label: t(`frequency.${value}`),
          }))}
          value={frequency}
          onChange={value => form.setValue('frequency', value)}
        />
        <FormDateField
          control={control}
          name="startDate"
          label={t('setup.startDate')}
          today={today}
        />
        <SwitchRow
          icon="dice-multiple-outline"
          title={t('setup.draw')}
          subtitle={t(isDrawn ? 'setup.drawnHint' : 'setup.chosenHint')}
          value={isDrawn}
          onChange={value =>
            form.setValue('orderMethod', value ? 'drawn' : 'chosen')
          }
        />
      </ListCard>
      <SlotList form={form} savedPeople={savedPeople} isOrdered={!isDrawn} />
    </StackScreen>
  );
}
