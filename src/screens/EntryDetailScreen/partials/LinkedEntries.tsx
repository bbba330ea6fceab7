import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {EntrySummary} from '../../../api/generated';
import {ListCard} from '../../../components/molecules/ListCard';
import {SectionHeader} from '../../../components/molecules/SectionHeader';
import {EntryRow} from '../../../components/organisms/EntryRow';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';

export function LinkedEntries({
  entries,
}: {
  entries: EntrySummary[];
}): ReactElement | null {
  const {t} = useTranslation('entryDetail');
  const navigation = useNavigation();
  const {today, isGroup} = useCurrentSpace();
  if (entries.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('linkedEntries')} />
      <ListCard>
        {entries.map(entry => (
          <EntryRow
            key={entry.id}
            entry={entry}
            today={today}
            showsAuthor={isGroup}
            onPress={() =>
              navigation.dispatch(
                StackActions.push('EntryDetail', {
                  entryId: entry.id,
                  summary: entry,
                }),
              )
            }
          />
        ))}
      </ListCard>
    </>
  );
}
