import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/molecules/EmptyState';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';
import {formatMonth, type CalendarMonth} from '../../../utils/dates';

interface EmptyMonthProps {
  month: CalendarMonth;
  isCurrent: boolean;
}

export function EmptyMonth({month, isCurrent}: EmptyMonthProps): ReactElement {
  const {t} = useTranslation('reports');
  const navigation = useNavigation();
  const {canAdd} = useCurrentSpace();
  const action = {
    label: t('empty.action'),
    onPress: () => navigation.navigate('EntryEditor'),
  };
  return (
    <EmptyState
      icon="chart-donut"
      title={t('empty.title', {month: formatMonth(month)})}
      message={t('empty.message')}
      action={canAdd && isCurrent ? action : undefined}
    />
  );
}
