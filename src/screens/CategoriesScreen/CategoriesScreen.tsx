import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useListCategoriesQuery, type Category} from '../../api/generated';
import {Button} from '../../components/atoms/Button';
import {ListCard} from '../../components/molecules/ListCard';
import {ListRow} from '../../components/molecules/ListRow';
import {SegmentedControl} from '../../components/molecules/SegmentedControl';
import {QueryState} from '../../components/organisms/QueryState';
import {StackScreen} from '../../components/templates/StackScreen';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import type {RootScreenProps} from '../../navigation/rootStack';
import {CategoryList} from './partials/CategoryList';

const CATEGORY_KINDS = ['expense', 'sale', 'income'] as const;

export function CategoriesScreen({
  navigation,
}: RootScreenProps<'Categories'>): ReactElement {
  const {t} = useTranslation(['categories', 'reports']);
  const {spaceId, canManage} = useCurrentSpace();
  const query = useListCategoriesQuery({spaceId});
  const [kind, setKind] = useState<Category['kind']>('expense');
  return (
    <StackScreen
      title={t('title')}
      onRefresh={query.refetch}
      toolbar={
        <SegmentedControl
          options={CATEGORY_KINDS.map(value => ({
            value,
            label: t(`kinds.${value}`),
          }))}
          value={kind}
          onChange={setKind}
        />
      }
      footer={
        canManage ? (
          <Button
            icon="plus"
            label={t('add')}
            onPress={() => navigation.navigate('CategoryEditor', {kind})}
          />
        ) : null
      }>
      {canManage && kind === 'expense' ? (
        <ListCard>
          <ListRow
            icon="speedometer"
            iconTone="warning"
            title={t('reports:limits.title')}
            onPress={() => navigation.navigate('SpendingLimits')}
          />
        </ListCard>
      ) : null}
      <QueryState query={query}>
        {categories => (
          <CategoryList
            categories={categories.filter(category => category.kind === kind)}
          />
        )}
      </QueryState>
    </StackScreen>
  );
}
