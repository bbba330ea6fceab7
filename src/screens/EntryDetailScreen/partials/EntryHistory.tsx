import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {EntryDetail} from '../../../api/generated';
import {Avatar} from '../../../components/atoms/Avatar';
import {ListCard} from '../../../components/molecules/ListCard';
import {ListRow} from '../../../components/molecules/ListRow';
import {SectionHeader} from '../../../components/molecules/SectionHeader';
import {formatInstant} from '../../../utils/dates';
import {listHistoryEvents} from '../mappers';

/** Who added, edited, cancelled or reversed the entry, and when. */
export function EntryHistory({detail}: {detail: EntryDetail}): ReactElement {
  const {t} = useTranslation('entryDetail');
  return (
    <>
      <SectionHeader title={t('history.title')} />
      <ListCard>
        {listHistoryEvents(detail).map(({name, by, at}) => (
          <ListRow
            key={name}
            leading={<Avatar name={by.name} photoUrl={by.photoUrl} />}
            title={t(`history.${name}`, {name: by.name})}
            subtitle={formatInstant(at)}
          />
        ))}
      </ListCard>
    </>
  );
}
