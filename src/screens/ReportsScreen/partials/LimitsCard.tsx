import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {SpendingLimit} from '../../../api/generated';
import {Card} from '../../../components/atoms/Card';
import {Text} from '../../../components/atoms/Text';
import {DividedList} from '../../../components/molecules/ListCard';
import {SectionHeader} from '../../../components/molecules/SectionHeader';
import {SpendingLimitRow} from '../../../components/organisms/SpendingLimitRow';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';
import type {EntryFilters} from '../../EntriesScreen/filters';

interface LimitsCardProps {
  limits: SpendingLimit[];
  onOpenEntries: (filter: EntryFilters) => void;
}

export function LimitsCard({
  limits,
  onOpenEntries,
}: LimitsCardProps): ReactElement | null {
  const {t} = useTranslation('reports');
  const navigation = useNavigation();
  const {canManage} = useCurrentSpace();
  const isEmpty = limits.length === 0;
  if (isEmpty && !canManage) {
    return null;
  }
  const action = {
    label: t(isEmpty ? 'limits.set' : 'limits.change'),
    onPress: () => navigation.navigate('SpendingLimits'),
  };
  return (
    <Card>
      <SectionHeader
        title={t('limits.title')}
        action={canManage ? action : undefined}
      />
      {isEmpty ? (
        <Text color="textMuted">{t('limits.introduction')}</Text>
      ) : null}
      <DividedList>
        {limits.map(limit => (
          <SpendingLimitRow
            key={limit.categoryId}
            limit={limit}
            onPress={() =>
              onOpenEntries({types: ['expense'], categoryId: limit.categoryId})
            }
          />
        ))}
      </DividedList>
    </Card>
  );
}
