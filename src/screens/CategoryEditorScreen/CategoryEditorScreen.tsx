import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import type {IconName} from '../../components/atoms/Icon';
import {FormTextFieldRow} from '../../components/molecules/FormTextFieldRow';
import {ListCard} from '../../components/molecules/ListCard';
import {ListRow} from '../../components/molecules/ListRow';
import {SectionHeader} from '../../components/molecules/SectionHeader';
import {SubmitButton} from '../../components/molecules/SubmitButton';
import {StackScreen} from '../../components/templates/StackScreen';
import type {RootScreenProps} from '../../navigation/rootStack';
import {IconPicker} from './partials/IconPicker';
import {useCategoryEditorScreen} from './useCategoryEditorScreen';

export function CategoryEditorScreen({
  route: {params},
  navigation,
}: RootScreenProps<'CategoryEditor'>): ReactElement {
  const {t} = useTranslation('categories');
  const {kind, category} = params;
  const {form, saveCategory, archiveCategory, restoreCategory} =
    useCategoryEditorScreen(params);
  const {field: icon} = useController({control: form.control, name: 'icon'});
  return (
    <StackScreen
      title={category ? t('editTitle') : t(`newTitles.${kind}`)}
      dismissIcon="close"
      footer={
        <SubmitButton
          control={form.control}
          label={t('save')}
          onPress={saveCategory}
        />
      }>
      <ListCard>
        <FormTextFieldRow
          control={form.control}
          name="name"
          icon={icon.value as IconName}
          label={t('name')}
          placeholder={t(`examples.${kind}`)}
          autoFocus={!category}
          returnKeyType="done"
        />
      </ListCard>
      <SectionHeader title={t('icon')} />
      <IconPicker value={icon.value} onChange={icon.onChange} />
      {category ? (
        <ListCard>
          <ListRow
            icon="format-list-bulleted"
            title={t('seeEntries')}
            onPress={() =>
              navigation.push('Entries', {categoryId: category.id})
            }
          />
          {category.isArchived ? (
            <ListRow
              icon="archive-arrow-up-outline"
              title={t('restore')}
              onPress={restoreCategory}
            />
          ) : (
            <ListRow
              icon="archive-outline"
              title={t('archive')}
              onPress={archiveCategory}
            />
          )}
        </ListCard>
      ) : null}
    </StackScreen>
  );
}
