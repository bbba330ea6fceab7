import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton} from '../../components/atoms/IconButton';
import {EmptyState} from '../../components/molecules/EmptyState';
import {PagedList} from '../../components/organisms/PagedList';
import {StackScreen} from '../../components/templates/StackScreen';
import {PermissionBanner} from '../../notifications/PermissionBanner';
import {InboxRow} from './partials/InboxRow';
import {MuteSheet} from './partials/MuteSheet';
import {useInboxScreen} from './useInboxScreen';

export function InboxScreen(): ReactElement {
  const {t} = useTranslation('inbox');
  const {query, sections, groups, markAllRead} = useInboxScreen();
  const [isMuteSheetOpen, setIsMuteSheetOpen] = useState(false);
  return (
    <StackScreen
      title={t('title')}
      scrollable={false}
      actions={
        <>
          {markAllRead ? (
            <IconButton
              icon="check-all"
              label={t('markAllRead')}
              onPress={markAllRead}
            />
          ) : null}
          {groups.length > 0 ? (
            <IconButton
              icon="bell-cog-outline"
              label={t('mute.title')}
              onPress={() => setIsMuteSheetOpen(true)}
            />
          ) : null}
        </>
      }>
      <PagedList
        query={query}
        sections={sections}
        getKey={item => item.id}
        renderRow={item => <InboxRow item={item} />}
        header={<PermissionBanner />}
        emptyState={
          <EmptyState
            icon="bell-outline"
            sideIcons={['account-group-outline', 'calendar-clock-outline']}
            title={t('emptyTitle')}
            message={t('emptyMessage')}
          />
        }
      />
      <MuteSheet
        visible={isMuteSheetOpen}
        groups={groups}
        onClose={() => setIsMuteSheetOpen(false)}
      />
    </StackScreen>
  );
}
