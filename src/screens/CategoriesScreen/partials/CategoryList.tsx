import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Category} from '../../../api/generated';
import type {IconName} from '../../../components/atoms/Icon';
import {CollapsibleList} from '../../../components/molecules/CollapsibleList';
import {EmptyState} from '../../../components/molecules/EmptyState';
import {ListCard} from '../../../components/molecules/ListCard';
import {ListRow} from '../../../components/molecules/ListRow';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';

export function CategoryList({
  categories,
}: {
  categories: Category[];
}): ReactElement {
  const {t} = useTranslation('categories');
  const navigation = useNavigation();
  const {canManage} = useCurrentSpace();
  const activeCategories = categories.filter(({isArchived}) => !isArchived);

  function openCategory(category: Category): void {
    if (canManage) {
      navigation.navigate('CategoryEditor', {kind: category.kind, category});
    } else {
      navigation.navigate('Entries', {categoryId: category.id});
    }
  }

  function renderRow(category: Category): ReactElement {
    return (
      <ListRow
        key={category.id}
        icon={category.icon as IconName}
        iconTone={category.isArchived ? 'neutral' : 'brand'}
        title={category.name}
        onPress={() => openCategory(category)}
      />
    );
  }

  return (
    <>
      {activeCategories.length > 0 ? (
        <ListCard>{activeCategories.map(renderRow)}</ListCard>
      ) : (
        <EmptyState
          icon="shape-outline"
          title={t('empty.title')}
          message={t('empty.message')}
        />
      )}
      <CollapsibleList title={t('archived')}>
        {categories.filter(({isArchived}) => isArchived).map(renderRow)}
      </CollapsibleList>
    </>
  );
}
