import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {EntryDetail} from '../../../api/generated';
import {ListCard} from '../../../components/molecules/ListCard';
import {SectionHeader} from '../../../components/molecules/SectionHeader';
import {EntryRow} from '../../../components/organisms/EntryRow';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';

export function LinkedEntries({
  detail: {
    entry: {id},
    linkedEntries: entries,
  },
}: {
  detail: EntryDetail;
}): ReactElement | null {
  const {t} = useTranslation(['entryDetail', 'bills']);
  const navigation = useNavigation();
  const {today, isGroup} = useCurrentSpace();
  if (entries.length === 0) {
    return null;
  }
  const arePayments = entries.every(({parentEntryId}) => parentEntryId === id);
  return (
    <>
      <SectionHeader
        title={t(arePayments ? 'bills:payments' : 'linkedEntries')}
      />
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
