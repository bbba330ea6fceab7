import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../../components/molecules/EmptyState';
import {ListCard} from '../../../components/molecules/ListCard';
import {SectionHeader} from '../../../components/molecules/SectionHeader';
import {EntryRow} from '../../../components/organisms/EntryRow';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';
import type {ListedEntry} from '../../../store/queue/pendingEntries';

export function LatestEntries({
  entries,
}: {
  entries: ListedEntry[];
}): ReactElement {
  const {t} = useTranslation(['home', 'common']);
  const navigation = useNavigation();
  const {canAdd, isGroup, today} = useCurrentSpace();

  if (entries.length === 0) {
    return (
      <EmptyState
        icon="notebook-edit-outline"
        title={t('noEntries.title')}
        message={t(canAdd ? 'noEntries.message' : 'noEntries.viewerMessage')}
        action={
          canAdd
            ? {
                label: t('noEntries.action'),
                onPress: () => navigation.navigate('EntryEditor'),
              }
            : undefined
        }
      />
    );
  }
  return (
    <>
      <SectionHeader
        title={t('latestEntries')}
        action={{
          label: t('common:seeAll'),
          onPress: () => navigation.navigate('Entries'),
        }}
      />
      <ListCard>
        {entries.map(entry => (
          <EntryRow
            key={entry.id}
            entry={entry}
            today={today}
            showsAuthor={isGroup}
            onPress={() =>
              navigation.navigate('EntryDetail', {entryId: entry.id})
            }
          />
        ))}
      </ListCard>
    </>
  );
}
