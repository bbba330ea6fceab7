import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {EntrySummary} from '../../../api/generated';
import {ListCard} from '../../../components/molecules/ListCard';
import {ListRow} from '../../../components/molecules/ListRow';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';
import {listFacts} from '../mappers';

export function EntryFacts({entry}: {entry: EntrySummary}): ReactElement {
  const {t} = useTranslation('entryDetail');
  const {space, isGroup, today} = useCurrentSpace();
  return (
    <ListCard>
      {listFacts(entry, today, isGroup ? space.name : t('you')).map(
        ({name, icon, value}) => (
          <ListRow
            key={name}
            icon={icon}
            title={value}
            subtitle={t(`facts.${name}`)}
          />
        ),
      )}
    </ListCard>
  );
}
