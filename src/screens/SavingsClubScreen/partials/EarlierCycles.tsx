import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {EarlierClubCycle} from '../../../api/generated';
import {CollapsibleList} from '../../../components/molecules/CollapsibleList';
import {ListRow} from '../../../components/molecules/ListRow';
import {formatDate} from '../../../utils/dates';
import {formatCentavos} from '../../../utils/money';

export function EarlierCycles({
  cycles,
}: {
  cycles: EarlierClubCycle[];
}): ReactElement {
  const {t} = useTranslation('clubs');
  const navigation = useNavigation();
  return (
    <CollapsibleList title={t('cycle.earlier', {total: cycles.length})}>
      {cycles.map(({id, number, startDate, contributionCentavos}) => (
        <ListRow
          key={id}
          icon="history"
          title={t('cycle.name', {number})}
          subtitle={t('cycle.terms', {
            amount: formatCentavos(contributionCentavos),
            date: formatDate(startDate),
          })}
          onPress={() => navigation.navigate('ClubCycle', {cycleId: id})}
        />
      ))}
    </CollapsibleList>
  );
}
