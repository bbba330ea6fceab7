import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ClubCycle} from '../../../api/generated';
import type {IconName} from '../../../components/atoms/Icon';
import {ListCard} from '../../../components/molecules/ListCard';
import {ListRow} from '../../../components/molecules/ListRow';
import type {ClubAction} from '../useSavingsClubScreen';

const ACTION_ICONS: Record<ClubAction['name'], IconName> = {
  contribute: 'tray-arrow-down',
  payOut: 'hand-coin-outline',
  finish: 'flag-checkered',
  endEarly: 'stop-circle-outline',
  startNext: 'autorenew',
};

interface CycleLinksProps {
  cycle: ClubCycle;
  actions: ClubAction[];
}

export function CycleLinks({
  cycle: {id: cycleId, orderMethod, swaps},
  actions,
}: CycleLinksProps): ReactElement {
  const {t} = useTranslation('clubs');
  const navigation = useNavigation();
  const order = t(`order.${orderMethod}`);
  return (
    <ListCard>
      <ListRow
        icon="format-list-numbered"
        title={t('rounds.title')}
        subtitle={
          swaps.length > 0
            ? `${order} · ${t('order.swapCount', {count: swaps.length})}`
            : order
        }
        onPress={() => navigation.navigate('ClubCycle', {cycleId})}
      />
      <ListRow
        icon="scale-balance"
        title={t('totals.title')}
        onPress={() =>
          navigation.navigate('ClubCycle', {cycleId, tab: 'totals'})
        }
      />
      {actions.map(({name, loading, onPress}) => (
        <ListRow
          key={name}
          icon={ACTION_ICONS[name]}
          iconTone={name === 'endEarly' ? 'negative' : undefined}
          title={t(`actions.${name}`)}
          disabled={loading}
          onPress={onPress}
        />
      ))}
    </ListCard>
  );
}
