import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/atoms/Button';
import {Text} from '../../components/atoms/Text';
import {FormTextFieldRow} from '../../components/molecules/FormTextFieldRow';
import {ListCard} from '../../components/molecules/ListCard';
import {SubmitButton} from '../../components/molecules/SubmitButton';
import {AmountCard} from '../../components/organisms/AmountCard';
import {CategoryGrid} from '../../components/organisms/CategoryGrid';
import {EndDateField} from '../../components/organisms/EndDateField';
import {FormDateField} from '../../components/organisms/FormDateField';
import {RepeatField} from '../../components/organisms/RepeatField';
import {StackScreen} from '../../components/templates/StackScreen';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import {useEntryCategories} from '../../hooks/useEntryCategories';
import type {RootScreenProps} from '../../navigation/rootStack';
import {addDays} from '../../utils/dates';
import {useRepeatingBillEditorScreen} from './useRepeatingBillEditorScreen';

export function RepeatingBillEditorScreen({
  route,
}: RootScreenProps<'RepeatingBillEditor'>): ReactElement {
  const {t} = useTranslation(['bills', 'entryEditor', 'common']);
  const {today} = useCurrentSpace();
  const {bill} = route.params;
  const categories = useEntryCategories(bill.type);
  const {form, isStopping, changeFrequency, saveChanges, stopRepeating} =
    useRepeatingBillEditorScreen(bill);
  const {control} = form;
  const frequency = useWatch({control, name: 'frequency'});
  return (
    <StackScreen
      title={t(`types.${bill.type}.repeatingTitle`)}
      dismissIcon="close"
      footer={
        <SubmitButton
          control={control}
          label={t('common:save')}
          onPress={saveChanges}
        />
      }>
      <AmountCard control={control} name="amount">
        <Text variant="caption" color="textMuted">
          {t('repeating.editHint')}
        </Text>
      </AmountCard>
      <ListCard>
        <FormTextFieldRow
          control={control}
          name="note"
          icon="text"
          label={t('entryEditor:note')}
          returnKeyType="done"
        />
        <FormTextFieldRow
          control={control}
          name="counterparty"
          icon="account-outline"
          label={t(`entryEditor:types.${bill.type}.counterparty`)}
          placeholder={t('entryEditor:namePlaceholder')}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
        />
        <RepeatField value={frequency} onChange={changeFrequency} />
        <FormDateField
          control={control}
          name="dueDate"
          icon="calendar-clock-outline"
          label={t('repeating.nextDueDate')}
          today={today}
          minDate={addDays(bill.lastDueDate, 1)}
        />
        <EndDateField control={control} name="endDate" today={today} />
      </ListCard>
      <CategoryGrid
        control={control}
        name="categoryId"
        categories={categories}
      />
      <Button
        variant="danger"
        label={t('repeating.stop.action')}
        loading={isStopping}
        onPress={stopRepeating}
      />
    </StackScreen>
  );
}
