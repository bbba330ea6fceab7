import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useActivityPagesInfiniteQuery} from '../../api/pagedApi';
import {Amount} from '../../components/atoms/Amount';
import {EmptyState} from '../../components/molecules/EmptyState';
import {ListRow} from '../../components/molecules/ListRow';
import {PagedList} from '../../components/organisms/PagedList';
import {StackScreen} from '../../components/templates/StackScreen';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import type {RootScreenProps} from '../../navigation/rootStack';
import {useServices} from '../../services/ServicesContext';
import {buildActivitySections, type ActivityRow} from './mappers';

export function ActivityScreen({
  navigation,
}: RootScreenProps<'Activity'>): ReactElement {
  const {t} = useTranslation('groups');
  const {spaceId} = useCurrentSpace();
  const {device} = useServices();
  const query = useActivityPagesInfiniteQuery({spaceId});
  const events = query.currentData?.pages.flatMap(page => page.events) ?? [];

  function renderRow({
    icon,
    tone,
    title,
    subtitle,
    event: {entry},
  }: ActivityRow): ReactElement {
    return (
      <ListRow
        icon={icon}
        iconTone={tone}
        title={title}
        showsFullTitle
        subtitle={subtitle}
        trailing={
          entry ? <Amount centavos={entry.amountCentavos} /> : undefined
        }
        onPress={
          entry
            ? () => navigation.navigate('EntryDetail', {entryId: entry.id})
            : undefined
        }
      />
    );
  }

  return (
    <StackScreen title={t('activity.title')} scrollable={false}>
      <PagedList
        query={query}
        sections={buildActivitySections(events, device.getTimeZone())}
        getKey={row => row.id}
        renderRow={renderRow}
        emptyState={
          <EmptyState
            icon="history"
            title={t('activity.emptyTitle')}
            message={t('activity.emptyMessage')}
          />
        }
      />
    </StackScreen>
  );
}
