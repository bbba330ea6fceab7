import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner} from '../../components/molecules/Banner';
import {FormTextFieldRow} from '../../components/molecules/FormTextFieldRow';
import {ListCard} from '../../components/molecules/ListCard';
import {SubmitButton} from '../../components/molecules/SubmitButton';
import {CategoryGrid} from '../../components/organisms/CategoryGrid';
import {FormDateField} from '../../components/organisms/FormDateField';
import {StackScreen} from '../../components/templates/StackScreen';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import type {RootScreenProps} from '../../navigation/rootStack';
import {isEditorType} from '../EntryEditorScreen/entryForm';
import {useEditEntryScreen} from './useEditEntryScreen';

export function EditEntryScreen({
  route,
}: RootScreenProps<'EditEntry'>): ReactElement {
  const {t} = useTranslation(['entryDetail', 'entryEditor']);
  const {today} = useCurrentSpace();
  const {entry, permissions} = route.params;
  const {control, categories, saveChanges} = useEditEntryScreen(entry);
  return (
    <StackScreen
      title={t('edit.title')}
      dismissIcon="close"
      footer={
        <SubmitButton
          control={control}
          label={t('edit.save')}
          onPress={saveChanges}
        />
      }>
      <ListCard>
        {permissions.canEdit ? (
          <FormTextFieldRow
            control={control}
            name="note"
            icon="text"
            label={t('entryEditor:note')}
            returnKeyType="done"
          />
        ) : null}
        {permissions.canEdit && isEditorType(entry.type) ? (
          <FormTextFieldRow
            control={control}
            name="counterparty"
            icon="account-outline"
            label={t('edit.counterparty')}
            placeholder={t('entryEditor:namePlaceholder')}
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="done"
          />
        ) : null}
        {permissions.canEditDueDate ? (
          <FormDateField
            control={control}
            name="dueDate"
            icon="calendar-clock-outline"
            label={t('entryEditor:dueDate')}
            placeholder={t('entryEditor:noDueDate')}
            today={today}
            isClearable
          />
        ) : null}
      </ListCard>
      {permissions.canEdit ? (
        <CategoryGrid
          control={control}
          name="categoryId"
          categories={categories}
        />
      ) : null}
      <Banner
        message={t(
          permissions.canReverse ? 'edit.managerHint' : 'edit.memberHint',
        )}
      />
    </StackScreen>
  );
}
